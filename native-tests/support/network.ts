const pending = new Set();

export const network = {
  online: true,
  /** The app's requests in this test, as "GET /projects". */
  requests: [],
};

async function send(url, options) {
  if (!network.online) throw new TypeError('Network request failed');
  const response = await globalThis.nodeFetch(url, options);
  const text = await response.text();
  const { ok, status, statusText, headers } = response;
  return { ok, status, statusText, headers, text: async () => text, json: async () => JSON.parse(text) };
}

function appFetch(url, options = {}) {
  network.requests.push(`${options.method ?? 'GET'} ${String(url).replace(process.env.TEST_SERVER_URL, '')}`);
  const reply = send(url, options);
  const ended = reply.catch(() => {}).then(() => pending.delete(ended));
  pending.add(ended);
  return reply;
}

Object.defineProperty(globalThis, 'fetch', { configurable: true, value: appFetch });

/** Resolves when the requests under way have been answered. Tells whether there were any. */
export const answered = async () => (await Promise.all(pending)).length > 0;
