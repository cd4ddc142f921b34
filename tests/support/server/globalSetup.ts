import { execSync } from 'node:child_process';

import { createTemplateDatabase, dropTestDatabases } from './databases';

export default async function setUpServerTests(project) {
  execSync('npm run --silent build:server');
  const templateName = await createTemplateDatabase();
  project.provide('templateName', templateName);
  return () => dropTestDatabases(templateName);
}
