import { createTestServer } from '../server/createTestServer';
import { importFixture } from '../server/importFixture';

// Runs in its own process, which keeps the server's ES modules away from Jest's resolver.
const server = await createTestServer(process.env.TEST_TEMPLATE_NAME);

const COMMANDS = {
  importFixture: (changes, prefix) => importFixture(server, changes, prefix),
  setTime: instant => server.clock.setTime(instant),
  runJobs: server.runJobs,
  callDependency: (name, method, ...args) => server[name][method](...args),
};

process.on('message', async ({ command, args }) =>
  process.send({ result: await COMMANDS[command](...args) })
);
process.on('disconnect', () => process.exit());
process.send({ url: server.url });
