#!/bin/bash
# Runs a command with TEST_DATABASE_URL set to a PostgreSQL server on loopback, which is thrown away afterwards.
set -euo pipefail

bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -1 || true)
bin=${bin:-$(dirname "$(command -v initdb)")}
port=${POSTGRES_PORT:-$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")}
dir=$(mktemp -d)

# PostgreSQL refuses to run as root.
as_owner() { if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi; }
[ "$(id -u)" != 0 ] || chown postgres "$dir"
trap 'as_owner "$bin/pg_ctl" stop -s -m immediate -D "$dir/data" || true; rm -rf "$dir"' EXIT

as_owner "$bin/initdb" --no-sync -A trust -U gantry -E UTF8 --locale=C -D "$dir/data" >/dev/null
as_owner "$bin/pg_ctl" start -s -w -D "$dir/data" -l "$dir/log" -o "-h 127.0.0.1 -p $port -k $dir"
TEST_DATABASE_URL="postgres://gantry@127.0.0.1:$port/postgres" "$@"
