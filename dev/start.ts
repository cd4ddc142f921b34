import { runProgram, stopOnSignal } from '@kvist/server/runProgram';
import { once } from 'es-toolkit';

import { spawnExpo } from '../scripts/runExpo';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo/logins';
import { createFakePushSender, printTestNotification } from './fakes/pushSender';
import { startDevServer } from './server';

// `.env` is not read here: it holds production settings, and this script writes demo data.
await runProgram(async () => {
  const server = await startDevServer(process.env);
  const { config } = server.dependencies;
  if (!config.PUSH_RELAY_URL) {
    server.dependencies.pushSender = createFakePushSender(config, printTestNotification);
  }
  const apiUrl = config.PUBLIC_URL;
  const metroPort = process.env.METRO_PORT ?? '8081';

  console.log(`\nApp: http://localhost:${metroPort}\nAPI: ${apiUrl}\n`);
  console.log(`Test logins, all with the password ${DEMO_PASSWORD}`);
  for (const [username, description] of Object.entries(DEMO_LOGINS)) {
    console.log(`  ${username.padEnd(16)}${description}`);
  }

  const stopServer = once(server.stop);
  const metro = spawnExpo(['start', 'dev', '--port', metroPort], apiUrl, 'inherit');
  metro.on('exit', stopServer);
  stopOnSignal(async () => {
    metro.kill();
    await stopServer();
  });
});
