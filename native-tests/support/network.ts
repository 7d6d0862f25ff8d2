/** Where the tests' own API client reaches the server. */
export const SERVER = process.env.TEST_SERVER_URL;
/** Where the app reaches the same server, over a line that a test can watch and cut. */
export const SERVER_FOR_APP = 'https://gantry.test';
/** The server keeps the real time, unlike the tests, and takes a stamp in the future for its own now. */
export const NOW_ON_SERVER = '2100-01-01T00:00:00Z';

export const network = {
  online: true,
  /** The app's requests, as "GET /projects". */
  requests: [],
};

const pending = new Set();

/** Reads the whole reply at once, and parses it here: objects from outside Jest's sandbox equal none from inside. */
async function request(url, options) {
  const response = await globalThis.nodeFetch(url, options);
  const text = await response.text();
  const { ok, status, statusText, headers } = response;
  return { ok, status, statusText, headers, text: async () => text, json: async () => JSON.parse(text) };
}

async function send(url, options) {
  const isOurs = url.startsWith(SERVER_FOR_APP);
  if (!isOurs) console.error(`The app called another host: ${url}`);
  if (!isOurs || !network.online) throw new TypeError('Network request failed');
  return request(url.replace(SERVER_FOR_APP, SERVER), options);
}

function fetchInTests(url, options = {}) {
  if (url.startsWith(SERVER)) return request(url, options);
  network.requests.push(`${options.method ?? 'GET'} ${url.replace(SERVER_FOR_APP, '')}`);
  const reply = send(url, options);
  const ended = reply.catch(() => {}).then(() => pending.delete(ended));
  pending.add(ended);
  return reply;
}

Object.defineProperty(globalThis, 'fetch', { configurable: true, value: fetchInTests });

/** Resolves when the app's requests have been answered. Tells whether there were any. */
export const answered = async () => (await Promise.all(pending)).length > 0;
