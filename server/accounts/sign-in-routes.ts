import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { LOCALES } from '../../core/model/records';
import { signInForm, signUpForm } from '../../core/sync/credentials';
import { ApiError, APP_REDIRECT_PATH, type SignedIn } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { readInput } from '../input';
import type { Settings } from '../settings';
import { failuresFrom, refuseIfSpent, signInFailures, signUpsFrom, spend, tryPassword } from './attempts';
import { remember, type Caller } from './known-devices';
import { Providers } from './providers';
import { closeSession, openSession } from './sessions';
import { createProviderUser, createUser, findUser, standingOf, toUser, type UserRow } from './users';

const signUpBody = v.object({ ...signUpForm.entries, locale: v.optional(v.picklist(LOCALES)) });
const codeBody = v.object({
  provider: v.string(),
  code: v.string(),
  codeVerifier: v.string(),
  redirectUri: v.string(),
});
const namesProvider = v.object({ provider: v.unknown() });
const namesDevice = v.object({ deviceKey: v.optional(v.pipe(v.string(), v.minLength(16))) });
const namesAccount = v.object({ id: v.pipe(v.string(), v.uuid()) });

const APP_ADDRESS = 'gantry://signed-in';

const callerOf = ({ ip, body }: FastifyRequest): Caller => ({ address: ip, ...readInput(namesDevice, body) });
const signUpClosed = () => new ApiError(403, 'signUpClosed', 'Only the operator adds accounts to this server.');

/** The routes that need no session. */
export function signInRoutes(app: FastifyInstance, db: Database, settings: Settings): void {
  const providers = new Providers(settings.providers, app.log);

  async function signedIn(user: UserRow, caller: Caller): Promise<SignedIn> {
    if (user.password_hash) await remember(db, user.id, caller);
    return { token: await openSession(db, user.id), user: toUser(user) };
  }

  async function byPassword(body: unknown, caller: Caller): Promise<UserRow> {
    const { email, password } = readInput(signInForm, body);
    const user = await findUser(db, 'email', email);
    if (await tryPassword(db, user, password, await signInFailures(db, email, user, caller))) return user!;
    throw new ApiError(401, 'wrongCredentials', 'The e-mail address or the password is wrong.');
  }

  async function byProvider(body: unknown, { address }: Caller): Promise<UserRow> {
    const code = readInput(codeBody, body);
    const allowances = [failuresFrom(address, 'provider')];
    await refuseIfSpent(db, allowances);
    const person = await providers.identify(code);
    if (!person) {
      await spend(db, allowances);
      throw new ApiError(401, 'providerRefused', 'The provider did not confirm the sign-in.');
    }
    if (settings.signUp !== 'closed') await createProviderUser(db, person.identity, person.name);
    return (await findUser(db, 'identity', person.identity)) ?? Promise.reject(signUpClosed());
  }

  app.post('/auth/signup', async (request) => {
    if (settings.signUp !== 'open') throw signUpClosed();
    const account = readInput(signUpBody, request.body);
    const caller = callerOf(request);
    await refuseIfSpent(db, [signUpsFrom(caller.address)]);
    await spend(db, [signUpsFrom(caller.address)]);
    return signedIn(await createUser(db, account), caller);
  });

  app.post('/auth/signin', async (request) => {
    const caller = callerOf(request);
    const check = v.is(namesProvider, request.body) ? byProvider : byPassword;
    return signedIn(await check(request.body, caller), caller);
  });

  app.register(async (bodiless) => {
    // No body, not even an empty one that is declared as JSON, may keep a session alive.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    bodiless.post('/auth/signout', async ({ headers }) => {
      await closeSession(db, headers.authorization);
      return { signedOut: true };
    });
  });

  app.get('/auth/providers', async () => ({
    providers: await providers.list(),
    canSignUp: settings.signUp === 'open',
  }));

  // Providers let a web client list only web addresses. The code is of no use without the verifier that the app holds.
  app.get(APP_REDIRECT_PATH, ({ url }, reply) => reply.redirect(APP_ADDRESS + new URL(url, APP_ADDRESS).search));

  app.get('/auth/accounts/:id', async ({ params }) => ({
    standing: await standingOf(db, readInput(namesAccount, params).id),
  }));
}
