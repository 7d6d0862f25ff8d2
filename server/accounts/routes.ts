import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { LOCALES } from '../../core/model/records';
import { signInForm, signUpForm } from '../../core/sync/credentials';
import { ApiError, type SignedIn, type User } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { readInput } from '../input';
import { failuresFrom, passwordFailures, refuseIfSpent, signUpsFrom, spend } from './attempts';
import type { Providers } from './providers';
import { closeSession, openSession } from './sessions';
import { createUser, readUser, saveLocale, userWithIdentity, userWithPassword } from './users';

const locale = v.picklist(LOCALES);
const signUpBody = v.object({ ...signUpForm.entries, locale: v.optional(locale) });
const codeBody = v.object({
  provider: v.string(),
  code: v.string(),
  codeVerifier: v.string(),
  redirectUri: v.string(),
});
const localeBody = v.object({ locale: v.nullable(locale) });
const namesProvider = v.object({ provider: v.unknown() });

/** The routes that need no session. */
export function signInRoutes(app: FastifyInstance, db: Database, providers: Providers): void {
  const signedIn = async (user: User): Promise<SignedIn> => ({ token: await openSession(db, user.id), user });

  async function byPassword(body: unknown, address: string): Promise<User> {
    const { email, password } = readInput(signInForm, body);
    const allowances = passwordFailures(address, email);
    await refuseIfSpent(db, allowances);
    const user = await userWithPassword(db, email, password);
    // Guesses that were sent all at once have all passed the first check.
    await refuseIfSpent(db, allowances);
    if (user) return user;
    await spend(db, allowances);
    throw new ApiError(401, 'wrongCredentials', 'The e-mail address or the password is wrong.');
  }

  async function byProvider(body: unknown, address: string): Promise<User> {
    const code = readInput(codeBody, body);
    await refuseIfSpent(db, [failuresFrom(address)]);
    const person = await providers.identify(code);
    if (person) return userWithIdentity(db, person.identity, person.name);
    await spend(db, [failuresFrom(address)]);
    throw new ApiError(401, 'providerRefused', 'The provider did not confirm the sign-in.');
  }

  app.post('/auth/signup', async ({ body, ip }) => {
    const account = readInput(signUpBody, body);
    await refuseIfSpent(db, [signUpsFrom(ip)]);
    await spend(db, [signUpsFrom(ip)]);
    return signedIn(await createUser(db, account));
  });

  app.post('/auth/signin', async ({ body, ip }) =>
    signedIn(await (v.is(namesProvider, body) ? byProvider : byPassword)(body, ip)),
  );

  app.register(async (bodiless) => {
    // No body, not even an empty one that is declared as JSON, may keep a session alive.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
    bodiless.post('/auth/signout', async ({ headers }) => {
      await closeSession(db, headers.authorization);
      return { signedOut: true };
    });
  });

  app.get('/auth/providers', async () => ({ providers: await providers.list() }));
}

export function userRoutes(app: FastifyInstance, db: Database): void {
  app.get('/me', async ({ userId }) => ({ user: await readUser(db, userId) }));

  app.patch('/me', async ({ userId, body }) => {
    await saveLocale(db, userId, readInput(localeBody, body).locale);
    return { user: await readUser(db, userId) };
  });
}
