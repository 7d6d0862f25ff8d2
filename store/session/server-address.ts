const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:\/\S*)?$/iu;

/** A server's origin from what people type or paste, such as the address of a page. HTTPS unless it says otherwise. */
export function readServerAddress(typed: string): string | undefined {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(typed.trim()) ?? [];
  return host && `${scheme}://${host}${port}`.toLowerCase();
}

/** Private and link-local IPv4 ranges, their IPv6 kin, names without a dot, and the endings of home networks. */
const LOCAL =
  /\/\/((10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|\[(::1|f[cde][\da-f]{2}:.*)\]|[^.:[]+|.+\.(local|lan|internal|home\.arpa))(:\d+)?$/;

export type NoAnswer = 'unreachable' | 'httpsOnly' | 'localHttpsOnly' | 'localTryHttp' | 'localUnreachable';

/** The likeliest reason why a server that the user has named does not answer. A phone's `fetch` tells none. */
export function whyNoAnswer(origin: string, allowsHttp: (isLocal: boolean) => boolean): NoAnswer {
  const isLocal = LOCAL.test(origin);
  const isPlain = origin.startsWith('http:');
  if (isPlain && !allowsHttp(isLocal)) return 'httpsOnly';
  if (!isLocal) return 'unreachable';
  if (isPlain) return 'localUnreachable';
  return allowsHttp(isLocal) ? 'localTryHttp' : 'localHttpsOnly';
}
