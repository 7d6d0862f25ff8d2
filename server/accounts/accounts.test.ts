import { afterEach, expect, test, vi } from 'vitest';
import { clientFor, PASSWORD, signUp } from '../testing/client.mjs';
import { hashAtRealCost, onEachDatabase, serverForSuite, startServer, withDatabase } from '../testing/servers';

const DAY_MS = 86_400_000;
const passTime = (ms) => vi.setSystemTime(Date.now() + ms);
afterEach(() => vi.useRealTimers());

onEachDatabase((kind) => {
  const server = serverForSuite(kind);
  const post = (path, body, address = server.address) => clientFor(address).post(path, body);

  test('the database holds neither the password nor the token', async () => {
    hashAtRealCost();
    const { token } = await signUp(server.address);
    const rows = await withDatabase(server.env, (db) =>
      db.selectFrom('users').innerJoin('sessions', 'user_id', 'id').selectAll().execute(),
    );
    expect(rows).toMatchObject([{ password_hash: expect.stringMatching(/^scrypt\$16384\$8\$5\$/) }]);
    for (const secret of [token, PASSWORD]) expect(JSON.stringify(rows)).not.toContain(secret);
  });

  test('an address and a password match however a keyboard has typed them', async () => {
    await post('/auth/signup', { email: 'José@Example.com', password: 'mañana será' });
    const typed = { email: ' JOSÉ@example.COM '.normalize('NFD'), password: 'mañana será'.normalize('NFD') };
    expect((await post('/auth/signin', typed)).body.user).toMatchObject({ displayName: 'josé' });
  });

  test.each([
    [{ email: 'fay@gmail,com', password: PASSWORD }, 'email must be an e-mail address.'],
    [{ email: 'ana', password: PASSWORD }, 'email must be an e-mail address.'],
    [{ email: 'a\0@b', password: PASSWORD }, 'email must be an e-mail address.'],
    [{ email: 'a@b.de', password: 'short' }, 'password must have 8 to 1024 characters.'],
    [{ email: 'a@b.de', password: 12345678 }, 'password must be text, and not empty.'],
    [{ email: 'a@b.de' }, 'password is required.'],
    [{ email: 'a@b.de', password: PASSWORD, locale: 'xx' }, 'locale has the wrong type or form.'],
  ])('%j makes no account', async (body, message) => {
    expect(await post('/auth/signup', body)).toMatchObject({ status: 400, body: { message } });
  });

  test.each([undefined, '', '{}'])('signing out with a body of %j ends the session', async (body) => {
    const api = await signUp(server.address);
    expect([(await api.post('/auth/signout', body)).status, (await api.get('/me')).status]).toEqual([200, 401]);
  });

  test('ten wrong passwords stop sign-in to that account for a while, on every copy of the server', async () => {
    const [{ email }, other] = await Promise.all([signUp(server.address), signUp(server.address)]);
    await Promise.all(Array.from({ length: 10 }, () => post('/auth/signin', { email, password: 'a wrong guess' })));
    const copy = await startServer(server.env);
    const refused = await post('/auth/signin', { email, password: PASSWORD }, copy.address);
    await copy.stop();
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '900']);
    expect((await post('/auth/signin', { email: other.email, password: PASSWORD })).status).toBe(200);
    passTime(15 * 60_000);
    expect((await post('/auth/signin', { email, password: PASSWORD })).status).toBe(200);
  });

  test('a session lasts while it is used, and ends after half a year without', async () => {
    const api = await signUp(server.address);
    const statuses = [];
    for (const days of [170, 170, 181]) {
      passTime(days * DAY_MS);
      statuses.push((await api.get('/me')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });
});
