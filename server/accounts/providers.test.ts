import { createHash, randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { clientFor, followRedirects, newProject, signUp } from '../testing/client.mjs';
import { startProvider } from '../testing/provider.mjs';
import { serverForSuite, startServer } from '../testing/servers';

const redirectUri = 'http://127.0.0.1/signed-in';
let provider;
const server = serverForSuite('SQLite', async () => {
  const down = await startProvider();
  provider = await startProvider();
  provider.allow(redirectUri);
  down.stop();
  return { ...provider.env, OIDC_DOWN_ISSUER: down.env.OIDC_ACME_ISSUER, OIDC_DOWN_CLIENT_ID: 'gantry' };
});
afterAll(() => provider.stop());

const api = () => clientFor(server.address);

/** Goes through the provider's pages as a browser would, up to the redirect that holds the code. */
async function authorize() {
  const [offer] = (await api().get('/auth/providers')).body.providers;
  const codeVerifier = randomUUID() + randomUUID();
  const url = `${offer.authorizationEndpoint}?${new URLSearchParams({
    client_id: offer.clientId,
    redirect_uri: redirectUri,
    response_type: 'code',
    scope: 'openid profile email',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  })}`;
  const code = new URL(await followRedirects(url, redirectUri)).searchParams.get('code');
  return { provider: offer.id, code, codeVerifier, redirectUri };
}

test('the providers that answer are offered, without their secret', async () => {
  expect((await api().get('/auth/providers')).body.providers).toEqual([
    { id: 'acme', name: 'Acme', clientId: 'gantry', authorizationEndpoint: expect.stringMatching(/\/auth$/) },
  ]);
});

test('a code opens the same account each time, and never the password account with its e-mail address', async () => {
  const owner = await signUp(server.address, provider.person.email);
  await owner.push('private', newProject());
  const first = (await api().post('/auth/signin', await authorize())).body;
  const second = (await api().post('/auth/signin', await authorize())).body;
  expect(first.user).toMatchObject({ id: second.user.id, displayName: 'Ana Ruiz' });
  expect(first.user.id).not.toBe(owner.user.id);
  expect((await clientFor(server.address, first.token).get('/projects')).body.projects).toEqual([]);
});

test('a used code, a wrong verifier and an unknown provider are refused', async () => {
  const used = await authorize();
  await api().post('/auth/signin', used);
  const attempts = [used, { ...(await authorize()), codeVerifier: 'x'.repeat(50) }, { ...used, provider: 'other' }];
  const replies = await Promise.all(attempts.map((attempt) => api().post('/auth/signin', attempt)));
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 400]);
});

test('SIGN_UP decides whether a provider may bring new people, and they can leave without a password', async () => {
  const known = provider.person;
  await api().post('/auth/signin', await authorize());
  async function signInWhere(SIGN_UP, person) {
    provider.person = person;
    const { address, stop } = await startServer({ ...server.env, SIGN_UP });
    onTestFinished(stop);
    return clientFor(address).post('/auth/signin', await authorize());
  }
  const newcomer = { ...known, sub: 'ben-2' };
  expect(await signInWhere('closed', newcomer)).toMatchObject({ status: 403, body: { error: 'signUpClosed' } });
  const { token } = (await signInWhere('providers', newcomer)).body;
  expect((await clientFor(server.address, token).call('DELETE', '/me')).body).toEqual({ deleted: true });
  expect((await signInWhere('closed', known)).status).toBe(200);
});
