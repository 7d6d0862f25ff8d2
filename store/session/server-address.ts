const ADDRESS = /^(?:(https?):\/\/)?([\p{L}\d.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:\/\S*)?$/iu;

/** A server's origin from what people type or paste, such as the address of a page. HTTPS unless it says otherwise. */
export function readServerAddress(typed: string): string | undefined {
  const [, scheme = 'https', host, port = ''] = ADDRESS.exec(typed.trim()) ?? [];
  return host && `${scheme}://${host}${port}`.toLowerCase();
}
