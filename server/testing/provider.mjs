import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';

/**
 * A real OpenID Connect provider on loopback. Whoever comes to its login page is signed in as `provider.person`.
 * `env` points a Gantry server at it, and `allow` registers the app's redirect address once that is known.
 */
export async function startProvider() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const client = { client_id: 'gantry', client_secret: 'a secret of the operator' };
  const provider = {
    person: { sub: 'ana-1', name: 'Ana Ruiz', email: 'ana@example.com' },
    env: {
      OIDC_ACME_ISSUER: issuer,
      OIDC_ACME_CLIENT_ID: client.client_id,
      OIDC_ACME_CLIENT_SECRET: client.client_secret,
    },
    allow(redirectUri) {
      const oidc = new Provider(issuer, {
        clients: [{ ...client, redirect_uris: [redirectUri], token_endpoint_auth_method: 'client_secret_post' }],
        claims: { openid: ['sub'], profile: ['name'], email: ['email'] },
        cookies: { keys: ['test'] },
        features: { devInteractions: { enabled: false } },
        ttl: { Interaction: 600, Session: 600, Grant: 600, AccessToken: 600, IdToken: 600 },
        findAccount: (_context, accountId) => ({ accountId, claims: () => provider.person }),
      });
      const handle = oidc.callback();
      server.on('request', async (request, response) => {
        if (!request.url.startsWith('/interaction/')) return handle(request, response);
        const accountId = provider.person.sub;
        const grant = new oidc.Grant({ accountId, clientId: client.client_id });
        grant.addOIDCScope('openid profile email');
        const result = { login: { accountId }, consent: { grantId: await grant.save() } };
        await oidc.interactionFinished(request, response, result);
      });
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return provider;
}
