import { dropTestDatabases } from '../server/databases';

export default function tearDownDatabases() {
  return dropTestDatabases(process.env.TEST_TEMPLATE_NAME);
}
