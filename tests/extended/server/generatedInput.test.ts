import { createSession } from '@kvist/server/modules/auth/sessions';
import { mapValues, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';

import { getDemoUserId } from '../../../dev/demo/demoContext';
import { seedDemoOnce } from '../../../dev/demo/seedDemo';
import { createActor, getBody } from '../../support/actors';
import { PDF_CONTENT } from '../../support/factories/media';
import { createTestServer } from '../../support/server/createTestServer';
import { createIdPool } from '../../support/server/idPool';
import {
  createObjectArbitrary,
  createSchemaArbitrary,
} from '../../support/server/schemaArbitraries';

const SEED = Number(process.env.INPUT_SEED ?? 1);
const REQUESTS_PER_ROUTE = Number(process.env.INPUT_REQUEST_COUNT ?? 20);
// Reads collect the ids that writes use, and deletes remove what the others need.
const METHOD_ORDER = ['get', 'post', 'put', 'patch', 'delete'];
const CALLERS = [
  { username: 'sara.lind', role: 'preschoolTeacher', schoolKind: 'preschool' },
  { username: 'maria.berg', role: 'parent', schoolKind: 'preschool' },
  { username: 'maria.berg', role: 'child', schoolKind: 'preschool' },
  { username: 'johan.eriksson', role: 'teacher', schoolKind: 'school' },
  { username: 'hugo.berg', role: 'student', schoolKind: 'school' },
  { username: 'maria.berg', role: 'parent', schoolKind: 'school' },
  { username: 'lena.astrom', role: 'admin', schoolKind: 'school' },
].map(caller => ({ ...caller, idPool: createIdPool() }));

const server = await createTestServer(inject('templateName'));
const { paths, components } = await getBody(supertest(server.url).get('/openapi.json'));
const routes = sortBy(
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ method, path, ...operation }))
  ),
  [({ method }) => METHOD_ORDER.indexOf(method), ({ path }) => path.split('/').length]
).map((route, index) => ({ ...route, seed: SEED * 100_000 + index * CALLERS.length }));

beforeAll(() => seedDemoOnce(server), 180_000);
afterAll(() => server.stop());

async function signIn({ username, role, schoolKind }) {
  const user = await server.db('users').where({ username }).first('id');
  const { token, schools } = await createSession(server, user.id);
  const schoolId = schools.find(school => school.kind === schoolKind).id;
  const headers = role === 'child' ? { 'X-Child-Id': await getDemoUserId(server, 'elsa') } : {};
  return createActor(server.url, { token, schoolId }, headers);
}

function toParameterText(value) {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

function createInputArbitrary({ path, parameters = [], requestBody }, { getIdArbitrary }) {
  const createArbitrary = (schema, name) =>
    createSchemaArbitrary(schema, { schemas: components.schemas, name, getIdArbitrary });
  const collectionName = path.split('/{id}')[0].split('/').at(-1);

  function createParameterArbitrary(location) {
    const selected = parameters.filter(parameter => parameter.in === location);
    const entries = selected.map(({ name, schema }) => [
      name,
      createArbitrary(schema, name === 'id' ? collectionName : name).map(toParameterText),
    ]);
    const requiredKeys = selected.filter(({ required }) => required).map(({ name }) => name);
    return createObjectArbitrary(Object.fromEntries(entries), requiredKeys);
  }

  const [content] = Object.values(requestBody?.content ?? {});
  return fc.record({
    params: createParameterArbitrary('path'),
    query: createParameterArbitrary('query'),
    body: content ? createArbitrary(content.schema, 'body') : fc.constant(undefined),
  });
}

function sendRequest(actor, { method, path, requestBody }, { params, query, body }) {
  const url = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(params[name]));
  const request = actor[method](url).query({ ...query });
  if (!requestBody?.content['multipart/form-data'])
    return request.type('json').send(JSON.stringify(body));
  const fields = typeof body === 'object' ? mapValues({ ...body }, toParameterText) : {};
  return request.field(fields).attach('file', PDF_CONTENT, 'upload');
}

test.each(routes)('$method $path answers generated input without a server error', async route => {
  const roles = route.description?.replace('Roles: ', '').split(', ');
  const callers = CALLERS.filter(({ role }) => roles?.includes(role) ?? true);
  const numRuns = Math.ceil(REQUESTS_PER_ROUTE / callers.length);
  const results = [];

  for (const [index, caller] of callers.entries()) {
    const actor = await signIn(caller);
    const arbitrary = fc.noBias(createInputArbitrary(route, caller.idPool));
    for (const input of fc.sample(arbitrary, { numRuns, seed: route.seed + index })) {
      const { status, body } = await sendRequest(actor, route, input);
      caller.idPool.collectIds(body, route.path.split('/').at(-1));
      results.push({ status, role: caller.role, input: JSON.stringify(input) });
    }
  }

  expect(results.length).toBeGreaterThanOrEqual(REQUESTS_PER_ROUTE);
  expect(results.find(({ status }) => status >= 500)).toBeUndefined();
});
