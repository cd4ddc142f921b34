import { once } from 'node:events';

import express from 'express';

/** Starts an Express app without routes on a free loopback port. */
export async function startLocalHttpServer() {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { app, url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
