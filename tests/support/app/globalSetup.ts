import { fork } from 'node:child_process';
import { once } from 'node:events';

import { createTemplateDatabase } from '../server/databases';

/** Starts one server per Jest worker. globalTeardown.ts stops them. */
export default async function startServers({ maxWorkers }) {
  process.env.TEST_TEMPLATE_NAME = await createTemplateDatabase();
  globalThis.serverProcesses = Array.from({ length: maxWorkers }, () =>
    fork('tests/support/app/serverProcess.ts', { execArgv: ['--import', 'tsx'] })
  );
  const messages = await Promise.all(
    globalThis.serverProcesses.map(child => once(child, 'message'))
  );
  process.env.TEST_SERVERS = JSON.stringify(messages.map(([addresses]) => addresses));
}
