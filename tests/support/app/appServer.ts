import supertest from 'supertest';

import { getBody, toFixture } from '../actors';

const workerServer = JSON.parse(process.env.TEST_SERVERS)[process.env.JEST_WORKER_ID - 1];

export const serverUrl = workerServer.url;

/** Runs one of the COMMANDS of serverProcess.ts. */
export async function runServerCommand(command, ...args) {
  const { result } = await getBody(
    supertest(workerServer.commandUrl).post(`/${command}`).send(args)
  );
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
