import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

// In a browser the provider sends its pop-up back to the app, which hands the code to the window that asked.
maybeCompleteAuthSession();

export interface Authorization {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Shows a provider's sign-in page. Undefined if the user leaves it; rejects if the provider refuses. */
export async function authorize(provider: {
  clientId: string;
  authorizationEndpoint: string;
}): Promise<Authorization | undefined> {
  const redirectUri = makeRedirectUri({ path: 'signed-in' });
  const request = new AuthRequest({ clientId: provider.clientId, redirectUri, scopes: ['openid', 'profile', 'email'] });
  const result = await request.promptAsync(provider);
  if (result.type === 'error') throw result.error ?? new Error('The provider refused the sign-in.');
  if (result.type !== 'success') return undefined;
  return { code: result.params.code ?? '', codeVerifier: request.codeVerifier ?? '', redirectUri };
}
