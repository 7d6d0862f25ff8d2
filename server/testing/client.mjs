import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** Calls the API as another program would. Each call resolves to `{status, body, headers}`. */
export function clientFor(address, token) {
  async function call(method, path, body, headers) {
    const response = await fetch(address + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body === undefined || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: await response[isJson ? 'json' : 'text']() };
  }
  return {
    token,
    call,
    get: (path) => call('GET', path),
    post: (path, body) => call('POST', path, body),
    push: (id, ...changes) => call('PUT', `/projects/${id}/changes`, { changes: changes.flat() }),
  };
}

/** A client for a new account. */
export async function signUp(address, email = `${randomUUID()}@example.com`) {
  const { body } = await clientFor(address).post('/auth/signup', { email, password: PASSWORD, displayName: 'Ana' });
  return { ...clientFor(address, body.token), user: body.user, email };
}

/** Follows redirects as a browser would, with its cookies, and gives the first address that starts with `end`. */
export async function followRedirects(url, end, browse = fetch) {
  const cookies = [];
  while (!url.startsWith(end)) {
    const { headers, status } = await browse(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
    if (!headers.has('location')) throw new Error(`${url} answered ${status}.`);
    cookies.unshift(...headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    const next = headers.get('location');
    url = next.startsWith('/') ? new URL(next, url).href : next;
  }
  return url;
}

let clock = Date.UTC(2027, 0, 1);

/** Each is stamped later than the one before, unless its payload has a time. */
export function change(path, payload) {
  const now = new Date(++clock).toISOString();
  return { id: randomUUID(), path, payload: { updatedAt: now, ...payload }, queuedAt: now };
}

const create = (path, payload) => change(path, { updatedAt: '2026-01-01T00:00:00Z', ...payload });

export const newProject = (payload) => create('project', { name: 'House', timeZone: 'Europe/Berlin', ...payload });
export const newTask = (id, payload) => create(`tasks/${id}`, { name: id, start: '2027-03-01T09:00', ...payload });
