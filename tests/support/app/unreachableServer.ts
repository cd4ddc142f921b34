import { once } from 'node:events';
import { createServer } from 'node:net';

/** Starts a local server that drops every connection, and returns its address. */
export async function startUnreachableServer() {
  const server = createServer(socket => socket.destroy()).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
