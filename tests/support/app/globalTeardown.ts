import { dropTestDatabases } from '../server/databases';

export default function stopServers() {
  for (const child of globalThis.serverProcesses) child.kill();
  return dropTestDatabases(process.env.TEST_TEMPLATE_NAME);
}
