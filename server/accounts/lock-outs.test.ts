import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientFor, PASSWORD, signUp } from '../testing/client.mjs';
import { runGantry } from '../testing/processes.mjs';
import { onEachDatabase, serverForSuite, withDatabase } from '../testing/servers';

const [HOME, CAFE, AIRPORT] = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];

onEachDatabase((kind) => {
  const server = serverForSuite(kind, () => ({ TRUST_PROXY: '127.0.0.1' }));
  const signIn = async (address, body) =>
    (await clientFor(server.address).call('POST', '/auth/signin', body, { 'x-forwarded-for': address })).status;

  /** Tries once, and then sets every count that this has started to `times`. Real tries are slow by design. */
  async function repeat(times, attempt) {
    await withDatabase(server.env, (db) => db.deleteFrom('attempts').execute());
    await attempt();
    await withDatabase(server.env, (db) => db.updateTable('attempts').set({ count: times }).execute());
  }

  test('others’ wrong tries lock out no device, and no other address, that she has signed in from', async () => {
    const [{ email }, stranger] = await Promise.all([signUp(server.address), signUp(server.address)]);
    const [deviceKey, strangersKey] = [randomUUID(), randomUUID()];
    const right = { email, password: PASSWORD };
    await signIn(HOME, { ...right, deviceKey });
    await signIn(CAFE, { email: stranger.email, password: PASSWORD, deviceKey: strangersKey });
    await repeat(100, () => signIn(CAFE, { email, password: 'a wrong guess' }));
    expect([
      await signIn(AIRPORT, right),
      await signIn(CAFE, { ...right, deviceKey: strangersKey }),
      await signIn(HOME, right),
      await signIn(CAFE, { ...right, deviceKey }),
    ]).toEqual([429, 429, 200, 200]);
  });

  test('a known device has only ten tries of its own, and so has a session', async () => {
    const api = await signUp(server.address);
    const right = { email: api.email, password: PASSWORD, deviceKey: randomUUID() };
    await signIn(HOME, right);
    await repeat(10, () => signIn(HOME, { ...right, password: 'a wrong guess' }));
    expect(await signIn(CAFE, right)).toBe(429);
    await repeat(10, () => api.call('DELETE', '/me', { password: 'a wrong guess' }));
    expect((await api.call('DELETE', '/me', { password: PASSWORD })).status).toBe(429);
  });

  test('reset-password gives a new password, ends the sessions and lifts a lock-out', async () => {
    const api = await signUp(server.address);
    const { email } = api;
    await repeat(10, () => signIn(HOME, { email, password: 'a wrong guess' }));
    expect(await signIn(HOME, { email, password: PASSWORD })).toBe(429);
    const [, password] = /New password: (\S+)/.exec(
      (await runGantry(server.env, ['reset-password', email.toUpperCase()])).output,
    );
    expect([
      (await api.get('/me')).status,
      await signIn(HOME, { email, password: PASSWORD }),
      await signIn(HOME, { email, password }),
    ]).toEqual([401, 401, 200]);
  });
});
