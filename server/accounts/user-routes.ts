import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { LOCALES } from '../../core/model/records';
import { confirmationForm, emailForm, passwordForm } from '../../core/sync/credentials';
import { ApiError } from '../../core/sync/protocol';
import type { Database } from '../db/schema';
import { readInput } from '../input';
import { sessionFailures, tryPassword } from './attempts';
import { deleteUser, readUser, saveEmail, saveLocale, savePassword, toUser } from './users';

const localeBody = v.object({ locale: v.nullable(v.picklist(LOCALES)) });

/** What signed-in users do with their own account. */
export function userRoutes(app: FastifyInstance, db: Database): void {
  const describe = async (userId: string) => ({ user: toUser(await readUser(db, userId)) });

  /** An unlocked phone is not enough to take an account over. The refusal is no 401, since the session goes on. */
  async function confirm({ userId, headers }: FastifyRequest, password: string): Promise<void> {
    const allowances = [sessionFailures(headers.authorization)];
    if (await tryPassword(db, await readUser(db, userId), password, allowances)) return;
    throw new ApiError(403, 'wrongPassword', 'The password is wrong.');
  }

  app.get('/me', ({ userId }) => describe(userId));

  app.patch('/me', async ({ userId, body }) => {
    await saveLocale(db, userId, readInput(localeBody, body).locale);
    return describe(userId);
  });

  app.put('/me/email', async (request) => {
    const { email, password } = readInput(emailForm, request.body);
    await confirm(request, password);
    await saveEmail(db, request.userId, email);
    return describe(request.userId);
  });

  app.put('/me/password', async (request) => {
    const { password, newPassword } = readInput(passwordForm, request.body);
    await confirm(request, password);
    await savePassword(db, request.userId, newPassword, request.headers.authorization);
    return describe(request.userId);
  });

  app.delete('/me', async (request) => {
    const { password_hash } = await readUser(db, request.userId);
    if (password_hash) await confirm(request, readInput(confirmationForm, request.body).password);
    await deleteUser(db, request.userId);
    return { deleted: true };
  });
}
