import { SCHEMA } from '@/core/model/schema';
import { answerPull, answerPush, headOf } from '@/core/sync/exchange';
import { ApiError, noSuchProject, requireSameSchema, START, UnreachableError } from '@/core/sync/protocol';
import { pathOf } from '@/core/sync/wire';

const copy = (value) => JSON.parse(JSON.stringify(value));

/**
 * The backend in memory, merging with the server's own code. Its switches:
 * - `offline`: no call arrives.
 * - `delay`: each call takes this many ms.
 * - `refuse`: a status that every call is refused with, or a function that gives 409 or 422 for a pushed change.
 * - `loseReplies`: calls are carried out, but their replies never arrive.
 * - `schema`: the server's, for one that is older or newer than the app.
 */
export class StandIn {
  offline = false;
  delay = 0;
  refuse = undefined;
  loseReplies = false;
  schema = SCHEMA;
  /** The names of the calls that have arrived. */
  calls = [];
  accounts = new Map();
  sessions = new Map();
  projects = new Map();
  #count = 0;
  #lastCall = Promise.resolve();

  constructor(now = Date.now) {
    this.now = now;
  }

  signUp({ email, password, displayName, locale }) {
    return this.#answer('signUp', () => {
      email = email.toLowerCase();
      if (this.accounts.has(email)) throw new ApiError(409, 'emailTaken', 'The address is taken.');
      const user = { id: `user-${++this.#count}`, displayName, locale: locale ?? 'en', localeChosen: !!locale, email };
      this.accounts.set(email, { user, password });
      return this.#openSession(user);
    });
  }

  signIn({ email, password }) {
    return this.#answer('signIn', () => {
      const account = this.accounts.get(email.toLowerCase());
      if (account?.password !== password) throw new ApiError(401, 'wrongCredentials', 'Wrong credentials.');
      return this.#openSession(account.user);
    });
  }

  signOut(token) {
    return this.#answer('signOut', () => this.sessions.delete(token));
  }

  fetchUser(token) {
    return this.#answer('fetchUser', () => this.#userOf(token));
  }

  saveLocale(token, locale) {
    return this.#answer('saveLocale', () =>
      Object.assign(this.#userOf(token), { locale: locale ?? 'en', localeChosen: locale !== null }),
    );
  }

  fetchProjects(token, since = START) {
    return this.#answer('fetchProjects', () => {
      const ownerId = this.#syncingUser(token);
      const own = [...this.projects].filter(([, project]) => project.ownerId === ownerId);
      // The count in a mark rises with every write, so the last mark serves as the account's cursor.
      const countIn = (mark) => Number(mark.slice('mark-'.length));
      const version = Math.max(0, ...own.map(([, { marks }]) => countIn(marks.at(-1))));
      const rewound = since.version > 0 && !own.some(([, { marks }]) => marks.includes(since.mark));
      const heads = own
        .map(([id, project]) => headOf(project.rows.get('project').record, this.#historyOf(id, project).cursor))
        .filter(({ mark }) => rewound || countIn(mark) > since.version);
      const serverTime = new Date(this.now()).toISOString();
      return { version, mark: version ? `mark-${version}` : '', heads, rewound, serverTime };
    });
  }

  fetchProject(token, id, since) {
    return this.#answer('fetchProject', () => {
      const project = this.projects.get(id);
      if (this.#syncingUser(token) !== project?.ownerId) throw noSuchProject();
      return answerPull(this.#historyOf(id, project), since);
    });
  }

  pushChanges(token, id, since, changes) {
    const sent = copy(changes);
    return this.#answer('pushChanges', async () => {
      const ownerId = this.#syncingUser(token);
      const project = this.projects.get(id) ?? { ownerId, marks: [''], overwrites: [[]], rows: new Map() };
      if (project.ownerId !== ownerId) throw noSuchProject();
      const refusals = sent.map((change) => this.refuse?.(change));
      // A change without a path is refused, and keeps its place among the results.
      const allowed = sent.map((change, index) => (refusals[index] ? { id: change.id } : change));
      const reply = await answerPush(this.#historyOf(id, project), since, allowed, this.now());
      return {
        ...reply,
        results: reply.results.map((result, n) => ({ ...result, status: refusals[n] || result.status })),
      };
    });
  }

  /** Gives a function that restores the projects as they are now. */
  backUp() {
    const backup = structuredClone(this.projects);
    return () => void (this.projects = structuredClone(backup));
  }

  #historyOf(projectId, project) {
    const { marks, overwrites, rows } = project;
    return {
      projectId,
      recordCount: rows.size,
      get cursor() {
        return { version: marks.length - 1, mark: marks.at(-1) };
      },
      knows: async ({ version, mark }) => version === 0 || marks[version] === mark,
      since: async (version) => [...rows.values()].filter((row) => row.version > version),
      overwritesSince: async (version) => overwrites.slice(version + 1).flat(),
      named: async (keys) => keys.flatMap(({ table, recordId }) => rows.get(pathOf(table, recordId)) ?? []),
      removeTodosOf: async (ids) =>
        rows.forEach(({ record }, path) => ids.includes(record.taskId) && rows.delete(path)),
      removeAllButProject: async () => rows.forEach((_, path) => path !== 'project' && rows.delete(path)),
      save: async ({ written }, itsOverwrites) => {
        overwrites.push(itsOverwrites);
        const version = marks.push(`mark-${++this.#count}`) - 1;
        for (const { table, record } of written) rows.set(pathOf(table, record.id), { table, record, version });
        this.projects.set(projectId, project);
      },
    };
  }

  #openSession(user) {
    const token = `token-${++this.#count}`;
    this.sessions.set(token, user);
    return { token, user };
  }

  #syncingUser(token) {
    const { id } = this.#userOf(token);
    requireSameSchema(SCHEMA, this.schema);
    return id;
  }

  #userOf(token) {
    if (!this.sessions.has(token)) throw new ApiError(401, 'unauthorized', 'Sign in first.');
    return this.sessions.get(token);
  }

  async #answer(name, job) {
    if (this.delay) await new Promise((resolve) => setTimeout(resolve, this.delay));
    if (this.offline) throw new UnreachableError('Network request failed');
    this.calls.push(name);
    if (typeof this.refuse === 'number') throw new ApiError(this.refuse, undefined, 'Refused by the test.');
    const reply = await (this.#lastCall = this.#lastCall.then(job, job));
    if (this.loseReplies) throw new UnreachableError('Network request failed');
    return copy(reply);
  }
}
