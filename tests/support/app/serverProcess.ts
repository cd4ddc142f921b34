import express from 'express';

import { createTestServer } from '../server/createTestServer';
import { importFixture } from '../server/importFixture';
import { startLocalHttpServer } from '../server/localHttpServer';

// Runs in its own process, which keeps the server's ES modules away from Jest's resolver.
const server = await createTestServer(process.env.TEST_TEMPLATE_NAME);

const COMMANDS = {
  importFixture: (changes, prefix) => importFixture(server, changes, prefix),
  setTime: instant => server.clock.setTime(instant),
  runJobs: server.runJobs,
  callDependency: (name, method, ...args) => server[name][method](...args),
};

const commandServer = await startLocalHttpServer();
commandServer.app.post('/:command', express.json(), async ({ params, body }, response) =>
  response.json({ result: await COMMANDS[params.command](...body) })
);

process.on('disconnect', () => process.exit());
process.send({ url: server.url, commandUrl: commandServer.url });
