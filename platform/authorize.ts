import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

// In a browser the provider sends its pop-up back to the app, which hands the code to the window that asked.
maybeCompleteAuthSession();

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/**
 * Shows a provider's sign-in page. Undefined if the user leaves it; rejects if the provider refuses. Providers send a
 * web client back only to a web address, so a phone goes by `relayUri`, from where the server hands on to the app.
 */
export async function authorize(
  provider: { clientId: string; authorizationEndpoint: string },
  relayUri: string,
): Promise<Authorization | undefined> {
  const appUri = makeRedirectUri({ path: 'signed-in' });
  const redirectUri = appUri.startsWith('http') ? appUri : relayUri;
  const request = new AuthRequest({ clientId: provider.clientId, redirectUri, scopes: ['openid', 'profile', 'email'] });
  const ended = await openAuthSessionAsync(await request.makeAuthUrlAsync(provider), appUri);
  if (ended.type !== 'success') return undefined;
  const result = request.parseReturnUrl(ended.url);
  if (result.type !== 'success') throw new Error('The provider refused the sign-in.');
  return { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', redirectUri };
}
