import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { noop } from 'es-toolkit';

/** Forwards to the host of `targetUrl`. While it is interrupted, every connection is dropped. */
export async function startTcpProxy(targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isInterrupted = false;
  let refusedCount = 0;

  const server = createServer(socket => {
    if (isInterrupted) {
      refusedCount += 1;
      return socket.destroy();
    }
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    pipeline(socket, connect(port || defaultPort, hostname), socket, noop);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  function interrupt() {
    isInterrupted = true;
    refusedCount = 0;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    interrupt,
    getRefusedCount: () => refusedCount,
    resume() {
      isInterrupted = false;
    },
    async stop() {
      interrupt();
      await once(server.close(), 'close');
    },
  };
}
