import { fork } from 'node:child_process';
import { once } from 'node:events';

import { toFixture } from '../actors';

let serverProcess;
export let serverUrl;

beforeAll(async () => {
  serverProcess = fork('tests/support/app/serverProcess.ts', {
    execArgv: ['--import', 'tsx'],
    env: process.env,
  });
  [{ url: serverUrl }] = await once(serverProcess, 'message');
});

afterAll(() => serverProcess.disconnect());

/** Runs one of the COMMANDS of serverProcess.ts. */
export async function runServerCommand(command, ...args) {
  serverProcess.send({ command, args });
  const [{ result }] = await once(serverProcess, 'message');
  return result;
}

/** Resets the server's clock and creates the schools of one test. See importFixture for `changes`. */
export async function createFixture(changes = {}) {
  await runServerCommand('setTime', new Date());
  const data = await runServerCommand('importFixture', changes);
  return toFixture(serverUrl, data, laterChanges =>
    runServerCommand('importFixture', { ...changes, ...laterChanges }, data.prefix)
  );
}
