import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApp } from './app';
import type { Dependencies } from './context';
import { attachSocketServer } from './modules/notifications/socketServer';
import { getIntegrationStatus } from './modules/system/integrations';

const SHUTDOWN_TIMEOUT_MS = 20_000;
// A 25 MB upload at 128 kbit/s takes 27 minutes; Node's default is 5.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections and waits for the requests in progress. */
  stop(): Promise<void>;
}

export async function startHttpServer(dependencies: Dependencies): Promise<HttpServer> {
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, createApp(dependencies));
  const closeServers = await attachSocketServer(dependencies, server);
  await once(server.listen(dependencies.config.PORT), 'listening');
  const { port } = server.address() as AddressInfo;
  dependencies.logger.info(
    { port, integrations: getIntegrationStatus(dependencies) },
    'Server listening'
  );

  async function stop(): Promise<void> {
    const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await closeServers();
    clearTimeout(timeout);
  }

  return { port, stop };
}
