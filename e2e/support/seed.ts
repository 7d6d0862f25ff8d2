import assert from 'node:assert/strict';
import { NO_FACTS } from '../../core/model/records';
import { SCHEMA } from '../../core/model/schema';
import { missingChanges } from '../../core/sync/missing-changes';
import { toPending } from '../../core/sync/wire';
import { writeSession } from '../../store/session/stored-session';

const BATCH = 2500;

/** Puts a plan on the server, exactly as it is. */
export async function upload(account, plan) {
  const changes = missingChanges(plan.facts, NO_FACTS).map((change) => toPending(change, 0));
  let cursor = { since: 0, mark: '' };
  for (let from = 0; from < changes.length; from += BATCH) {
    const push = { schema: SCHEMA, ...cursor, changes: changes.slice(from, from + BATCH) };
    const { body } = await account.call('PUT', `/projects/${plan.project.id}/changes`, push);
    cursor = { since: body.version, mark: body.mark };
    assert.deepEqual(
      body.results.filter(({ status }) => status !== 200),
      [],
    );
  }
}

/** Has the browser hold the account's session, as after signing in, unless it holds a session of its own. */
export async function signIn(page, { address, token, user }) {
  const store = ([origin, text]) => {
    if (location.origin === origin) localStorage['gantry.session'] ??= text;
  };
  await writeSession(
    { write: (text) => page.addInitScript(store, [address, text]) },
    { account: { server: address, token, user } },
  );
}
