import { createTemplateDatabase, dropTestDatabases } from './databases';

export default async function setUpDatabases(project) {
  const templateName = await createTemplateDatabase();
  project.provide('templateName', templateName);
  return () => dropTestDatabases(templateName);
}
