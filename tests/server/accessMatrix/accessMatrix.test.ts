import { zipObject } from 'es-toolkit';
import supertest from 'supertest';
import { beforeAll, describe, expect, test } from 'vitest';

import { countQueries } from '../../support/server/countQueries';
import { createFixture } from '../../support/server/fixture';
import { FIXTURE_PEOPLE } from '../../support/server/fixtureRoster';
import { server } from '../../support/server/testServer';

/*
 * Each *.cases.ts file exports CASES, and can export SELF_SERVICE_ROUTES: routes that are public or
 * act only on the caller's own account, and so take no id that could be someone else's.
 *
 * A case has `route`, the `allowed` actors, and `prepare(fixture)`, which creates the data and
 * returns `{ send(actor), secret? }`. Every other actor must get 403 or 404. With `secret`, as for
 * a list, a 200 whose body lacks that string also counts as denied.
 */
const CASE_MODULES = Object.values(import.meta.glob('./*.cases.ts', { eager: true }));
const CASES = CASE_MODULES.flatMap(caseModule => caseModule.CASES);
const SELF_SERVICE_ROUTES = CASE_MODULES.flatMap(
  caseModule => caseModule.SELF_SERVICE_ROUTES ?? []
);
const ACTOR_KEYS = [
  ...Object.keys(FIXTURE_PEOPLE).filter(key => FIXTURE_PEOPLE[key].role !== 'child'),
  'childMode',
];

async function getOutcome({ send, secret }, actor) {
  const response = await send(actor);
  if (response.ok) return secret && !response.text.includes(secret) ? 'denied' : 'allowed';
  return [403, 404].includes(response.status) ? 'denied' : `${response.status} ${response.text}`;
}

test('covers every route', async () => {
  const { body } = await supertest(server.url).get('/openapi.json');

  const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`)
  );

  expect(new Set([...CASES.map(({ route }) => route), ...SELF_SERVICE_ROUTES])).toEqual(
    new Set(routes)
  );
});

describe.each(CASES)('$route', ({ route, allowed, prepare }) => {
  const isRead = route.startsWith('GET');
  let fixture, request;

  beforeAll(async () => {
    fixture = await createFixture();
    request = await prepare(fixture);
  });

  test(`allows only ${allowed.join(', ')}`, async () => {
    const deniedKeys = ACTOR_KEYS.filter(key => !allowed.includes(key));

    const outcomes = zipObject(
      deniedKeys,
      await Promise.all(deniedKeys.map(key => getOutcome(request, fixture[key])))
    );
    for (const key of allowed) {
      // A write that succeeds can use up its data.
      outcomes[key] = await getOutcome(isRead ? request : await prepare(fixture), fixture[key]);
    }

    expect(outcomes).toEqual(
      Object.fromEntries(ACTOR_KEYS.map(key => [key, allowed.includes(key) ? 'allowed' : 'denied']))
    );
  });

  if (isRead) {
    test('stays within its query budget', async () => {
      const queryCounts = [];
      for (const key of allowed)
        queryCounts.push((await countQueries(() => request.send(fixture[key]))).queryCount);

      expect(Math.max(...queryCounts)).toBeLessThanOrEqual(route === 'GET /feed' ? 10 : 6);
    });
  }
});
