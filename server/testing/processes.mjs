import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import pg from 'pg';

const GANTRY = path.join(import.meta.dirname, 'gantry.js');
export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the given kind, as the settings that point a server at it. */
export async function newDatabase(kind) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'gantry-'));
  const env = { DATA_DIR, DATABASE_URL: '' };
  const name = `gantry_${randomUUID().replaceAll('-', '')}`;
  if (kind === 'PostgreSQL') {
    await administer(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  }
  async function drop() {
    rmSync(DATA_DIR, { recursive: true });
    if (env.DATABASE_URL) await administer(`drop database ${name} with (force)`);
  }
  return { env, drop };
}

/** A limit on the size of files stands in for a disk that fills up. */
function commandLine(args, { largestFileKb } = {}) {
  const limited = ['bash', '-c', `ulimit -f ${largestFileKb}; exec "$@"`, 'bash'];
  const [program, ...rest] = [...(largestFileKb ? limited : []), process.execPath, GANTRY, ...args];
  return [program, rest];
}

/** Runs a `gantry` command to its end. */
export function runGantry(env, args, limits) {
  return new Promise((resolve) => {
    execFile(...commandLine(args, limits), { env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

/** The `gantry` command in a process of its own, on a free loopback port. `log` collects its lines. */
export async function spawnServer(env, limits) {
  const child = spawn(...commandLine([], limits), {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const log = [];
  const address = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error('The server did not start.')));
    createInterface(child.stdout).on('line', (line) => {
      log.push(line);
      const found = /Gantry is at (http:[^"]+)/.exec(line);
      if (found) resolve(found[1]);
    });
  });
  /** Resolves to the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exited)[0];
  }
  return { address, log, stop };
}
