import { createTemplateDatabase } from '../server/databases';

export default async function setUpDatabases() {
  process.env.TEST_TEMPLATE_NAME = await createTemplateDatabase();
}
