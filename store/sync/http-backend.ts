import * as v from 'valibot';
import { LOCALES, TABLES, type Locale } from '@/core/model/records';
import { SCHEMA } from '@/core/model/schema';
import type { Country, Holiday } from '@/core/sync/holidays';
import {
  ApiError,
  requireSameSchema,
  UnreachableError,
  type AccountStanding,
  type Backend,
  type Credentials,
  type Cursor,
  type Delta,
  type ErrorCode,
  type Listing,
  type NewAccount,
  type PendingChange,
  type PushReply,
  type SignedIn,
  type SignInOptions,
  type User,
} from '@/core/sync/protocol';

/** A reply counts only if it has the server's shape: a captive portal answers 200 to anything. */
const user = v.object({
  id: v.string(),
  displayName: v.string(),
  locale: v.picklist(LOCALES),
  localeChosen: v.boolean(),
  email: v.nullable(v.string()),
});
const cursor = { version: v.number(), mark: v.string() };
const head = v.object({
  id: v.string(),
  ...cursor,
  deleted: v.optional(v.object({ name: v.string(), at: v.number(), erased: v.boolean() })),
});
const delta = {
  ...cursor,
  stored: v.record(v.picklist(TABLES), v.custom(Array.isArray)),
  overwrites: v.custom(Array.isArray),
  rewound: v.boolean(),
};
const withSchema = v.object({ schema: v.number() });
/** Every reply about projects has it. */
const withTime = v.object({ serverTime: v.string() });
const results = (...statuses: number[]) => v.array(v.object({ id: v.unknown(), status: v.picklist(statuses) }));
const provider = v.object({
  id: v.string(),
  name: v.string(),
  clientId: v.string(),
  authorizationEndpoint: v.string(),
});
const region = v.object({ id: v.string(), name: v.string() });
const REPLIES = {
  signedIn: v.object({ token: v.string(), user }),
  signedOut: v.object({ signedOut: v.literal(true) }),
  me: v.object({ user }),
  providers: v.object({ providers: v.array(provider), canSignUp: v.optional(v.boolean(), true) }),
  deleted: v.object({ deleted: v.literal(true) }),
  standing: v.object({ standing: v.picklist(['active', 'deleted', 'unknown']) }),
  countries: v.object({ countries: v.array(v.object({ ...region.entries, regions: v.array(region) })) }),
  holidays: v.object({ holidays: v.array(v.object({ name: v.string(), from: v.string(), to: v.string() })) }),
  listing: v.object({ ...cursor, heads: v.array(head), rewound: v.boolean(), serverTime: v.string() }),
  delta: v.object(delta),
  // A change counts as taken only together with the records that cover it. Refusals need none.
  push: v.union([v.object({ ...delta, results: results(200, 409, 422) }), v.object({ results: results(409, 422) })]),
  error: v.object({ error: v.string(), message: v.string() }),
};

const FIRST_TIMEOUT_MS = 10_000;
const LONGEST_TIMEOUT_MS = 320_000;
const NO_CONNECTION_TIMEOUT_MS = 40_000;

interface Call {
  token?: string;
  query?: string;
  body?: object;
}

const projectPath = (id: string) => `/projects/${encodeURIComponent(id)}`;
const sinceQuery = ({ version, mark }: Cursor) =>
  `?form=stored&schema=${SCHEMA}&since=${version}&mark=${encodeURIComponent(mark)}`;

/** The real server. */
export class HttpBackend implements Backend {
  /** By path, for the calls that last timed out: a large project on a slow connection gets twice as long each time. */
  private readonly timeouts = new Map<string, number>();

  constructor(readonly address: string) {}

  signIn(credentials: Credentials): Promise<SignedIn> {
    return this.call('POST', '/auth/signin', REPLIES.signedIn, { body: credentials });
  }

  signUp(account: NewAccount): Promise<SignedIn> {
    return this.call('POST', '/auth/signup', REPLIES.signedIn, { body: account });
  }

  async signOut(token: string): Promise<void> {
    await this.call('POST', '/auth/signout', REPLIES.signedOut, { token, body: {} });
  }

  fetchSignInOptions(): Promise<SignInOptions> {
    return this.call('GET', '/auth/providers', REPLIES.providers, {});
  }

  async fetchStanding(userId: string): Promise<AccountStanding> {
    return (await this.call('GET', `/auth/accounts/${userId}`, REPLIES.standing, {})).standing;
  }

  async fetchUser(token: string): Promise<User> {
    return (await this.call('GET', '/me', REPLIES.me, { token })).user;
  }

  async saveLocale(token: string, locale: Locale | null): Promise<User> {
    return (await this.call('PATCH', '/me', REPLIES.me, { token, body: { locale } })).user;
  }

  async changeEmail(token: string, body: { email: string; password: string }): Promise<User> {
    return (await this.call('PUT', '/me/email', REPLIES.me, { token, body })).user;
  }

  async changePassword(token: string, body: { password: string; newPassword: string }): Promise<void> {
    await this.call('PUT', '/me/password', REPLIES.me, { token, body });
  }

  /** A provider's account has no password. */
  async deleteAccount(token: string, password?: string): Promise<void> {
    await this.call('DELETE', '/me', REPLIES.deleted, { token, body: { password } });
  }

  async fetchCountries(token: string, locale: Locale): Promise<Country[]> {
    const query = `?locale=${locale}`;
    return (await this.call('GET', '/holidays/countries', REPLIES.countries, { token, query })).countries;
  }

  /** `from` and `to` are years within `HOLIDAY_YEARS`, both included. */
  async fetchHolidays(token: string, region: string, from: number, to: number, locale: Locale): Promise<Holiday[]> {
    const query = `?region=${encodeURIComponent(region)}&from=${from}&to=${to}&locale=${locale}`;
    return (await this.call('GET', '/holidays', REPLIES.holidays, { token, query })).holidays;
  }

  async fetchProjects(token: string, since: Cursor): Promise<Listing> {
    try {
      return await this.call('GET', '/projects', REPLIES.listing, { token, query: sinceQuery(since) });
    } catch (error) {
      // This call is small, so the connection is dead rather than slow. A long wait would only hide that it is back.
      this.timeouts.forEach((timeout, path) => this.timeouts.set(path, Math.min(timeout, NO_CONNECTION_TIMEOUT_MS)));
      throw error;
    }
  }

  fetchProject(token: string, id: string, since: Cursor): Promise<Delta> {
    return this.call('GET', projectPath(id), REPLIES.delta, { token, query: sinceQuery(since) }) as Promise<Delta>;
  }

  async pushChanges(
    token: string,
    id: string,
    { version, mark }: Cursor,
    changes: readonly PendingChange[],
  ): Promise<PushReply> {
    // Version 0.1 of the server would ignore `schema`, and take the changes less the fields that it does not know.
    // It refuses the whole push if `since` is a number.
    const body = { schema: SCHEMA, since: version, mark, changes };
    const reply = await this.call('PUT', `${projectPath(id)}/changes`, REPLIES.push, { token, body });
    return { version, mark, stored: {}, overwrites: [], rewound: false, ...reply } as PushReply;
  }

  private async call<Reply>(
    method: string,
    path: string,
    shape: v.GenericSchema<unknown, Reply>,
    call: Call,
  ): Promise<Reply> {
    const { ok, status, reply } = await this.request(method, path, call);
    if (!ok) {
      const { error, message } = v.is(REPLIES.error, reply) ? reply : { error: undefined, message: `HTTP ${status}` };
      throw new ApiError(status, error as ErrorCode | undefined, message);
    }
    if (v.is(withSchema, reply)) requireSameSchema(SCHEMA, reply.schema);
    const parsed = v.safeParse(shape, reply, { abortEarly: true });
    if (parsed.success) return parsed.output;
    if (!v.is(withTime, reply)) throw new UnreachableError(`Something other than the server answered ${path}.`);
    // Version 0.1 of the server gives no schema.
    if (!('schema' in reply)) requireSameSchema(SCHEMA, 1);
    throw new Error(`The reply to ${path} has an unknown form at ${v.getDotPath(parsed.issues[0]) ?? 'its top'}.`);
  }

  private async request(method: string, path: string, { token, query = '', body }: Call) {
    const timeout = this.timeouts.get(path) ?? FIRST_TIMEOUT_MS;
    const abort = new AbortController();
    const timer = setTimeout(() => {
      this.timeouts.set(path, Math.min(2 * timeout, LONGEST_TIMEOUT_MS));
      abort.abort();
    }, timeout);
    try {
      const response = await fetch(this.address + path + query, {
        method,
        headers: {
          accept: 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: abort.signal,
      });
      const reply: unknown = await response.json().catch(() => undefined);
      if (!abort.signal.aborted) this.timeouts.delete(path);
      return { ok: response.ok, status: response.status, reply };
    } catch (cause) {
      throw new UnreachableError(`No answer to ${path}.`, { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
