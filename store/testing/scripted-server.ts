import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { HttpBackend } from '../sync/http-backend';

/** A server that answers every call with the status and body that `answer` gives for the request and its body. */
export async function backendThat(answer) {
  const server = createServer(async (request, response) => {
    const [status, body] = answer(request, await text(request));
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return new HttpBackend(`http://127.0.0.1:${server.address().port}`);
}
