import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { HttpBackend } from '@/store/sync/http-backend';
import { clientFor, newProject, newTask, PASSWORD, signUp } from '../testing/client.mjs';
import { newDatabase, runGantry } from '../testing/processes.mjs';
import { onEachDatabase, serverForSuite, startServer, withDatabase } from '../testing/servers';

const WRONG = { status: 403, code: 'wrongPassword' };

async function everyRow(db) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(await Promise.all(tables.map(({ name }) => sql`select * from ${sql.table(name)}`.execute(db))));
}

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  const app = () => new HttpBackend(server.address);
  const signIn = (email, password) => clientFor(server.address).post('/auth/signin', { email, password });

  test('a new password needs the old one, and ends every session but the one that sets it', async () => {
    const api = await signUp(server.address);
    const tablet = clientFor(server.address, (await signIn(api.email, PASSWORD)).body.token);
    const change = (password, newPassword) => app().changePassword(api.token, { password, newPassword });
    await expect(change('a wrong guess', 'a new password')).rejects.toMatchObject(WRONG);
    await expect(change(PASSWORD, 'short')).rejects.toThrow('newPassword must have 8 to 1024 characters.');
    await change(PASSWORD, 'a new password');
    const replies = [
      api.get('/me'),
      tablet.get('/me'),
      signIn(api.email, PASSWORD),
      signIn(api.email, 'a new password'),
    ];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 401, 401, 200]);
  });

  test('an account with an odd address still signs in, and can take a real one that is free', async () => {
    const [api, other] = await Promise.all([signUp(server.address), signUp(server.address)]);
    await withDatabase(server.env, (db) =>
      db.updateTable('users').set({ email: 'fay@gmail,com' }).where('id', '=', api.user.id).execute(),
    );
    expect((await signIn('fay@gmail,com', PASSWORD)).status).toBe(200);
    const change = (email, password = PASSWORD) => app().changeEmail(api.token, { email, password });
    await expect(change('fay@example.com', 'a wrong guess')).rejects.toMatchObject(WRONG);
    await expect(change('fay@example')).rejects.toMatchObject({ status: 400 });
    await expect(change(other.email)).rejects.toMatchObject({ status: 409, code: 'emailTaken' });
    expect(await change(' Fay@Example.com')).toMatchObject({ id: api.user.id, email: 'fay@example.com' });
    expect((await signIn('fay@example.com', PASSWORD)).body.user.id).toBe(api.user.id);
  });

  test('deleting an account erases all of it, and nothing of another’s', async () => {
    const [api, other] = await Promise.all([signUp(server.address), signUp(server.address)]);
    await api.push('doomed-project', newProject(), newTask('roof', { notes: 'A private note' }));
    await other.push('barn', newProject(), newTask('roof'));
    await expect(app().deleteAccount(api.token)).rejects.toMatchObject({ status: 400 });
    await expect(app().deleteAccount(api.token, 'a wrong guess')).rejects.toMatchObject(WRONG);
    await app().deleteAccount(api.token, PASSWORD);

    const files = readdirSync(server.env.DATA_DIR).map((name) => path.join(server.env.DATA_DIR, name));
    const kept = (await withDatabase(server.env, everyRow)) + files.map((file) => readFileSync(file, 'latin1')).join();
    expect([api.email, 'doomed-project', 'A private note', other.email].map((text) => kept.includes(text))).toEqual([
      false,
      false,
      false,
      true,
    ]);
    expect([(await api.get('/me')).status, (await other.get('/projects/barn')).body.tasks.length]).toEqual([401, 1]);
    const standings = [api.user.id, other.user.id, randomUUID()].map((id) => app().fetchStanding(id));
    expect(await Promise.all(standings)).toEqual(['deleted', 'active', 'unknown']);
    expect((await signUp(server.address, api.email)).user.id).not.toBe(api.user.id);
  });

  test('with sign-up closed, only add-user makes an account', async () => {
    const { env, drop } = await newDatabase(kind);
    const { output } = await runGantry(env, ['add-user', 'Fay@example.com']);
    const { address, stop } = await startServer({ ...env, SIGN_UP: 'closed' });
    onTestFinished(() => stop().then(drop));
    const closed = new HttpBackend(address);
    expect(await closed.fetchSignInOptions()).toEqual({ providers: [], canSignUp: false });
    const refusal = { status: 403, code: 'signUpClosed' };
    await expect(closed.signUp({ email: 'ben@example.com', password: PASSWORD })).rejects.toMatchObject(refusal);
    const [, password] = /New password: (\S+)/.exec(output);
    expect((await closed.signIn({ email: 'fay@example.com', password })).user.displayName).toBe('fay');
  });
});
