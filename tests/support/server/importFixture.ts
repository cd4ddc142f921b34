import { randomBytes } from 'node:crypto';

import { hashSha256 } from '@kvist/server/hashing';
import { hashPassword } from '@kvist/server/modules/auth/passwords';
import { importRoster } from '@kvist/server/modules/roster/importRoster';
import { keyBy, mapValues, once, pickBy } from 'es-toolkit';

import { TEST_PASSWORD } from '../actors';
import { FIXTURE_PEOPLE, toRosterEntries } from './fixtureRoster';

const getPasswordHash = once(() => hashPassword(TEST_PASSWORD));

/**
 * Imports FIXTURE_PEOPLE as schools of their own, and returns their ids and tokens as plain data.
 * `changes` maps a key to changed fields, to a new person, or to null to leave the person out.
 */
export async function importFixture(
  server,
  changes = {},
  prefix = `${randomBytes(6).toString('hex')}.`
) {
  const { db, clock } = server;
  const changedPeople = mapValues(
    changes,
    (fields, key) => fields && { ...FIXTURE_PEOPLE[key], ...fields }
  );
  const people = pickBy({ ...FIXTURE_PEOPLE, ...changedPeople }, Boolean);
  await importRoster(
    server,
    { entries: toRosterEntries(prefix, people), issues: [] },
    { allowRemovals: true }
  );

  const selectRows = table => db(table).whereLike('rosterId', `${prefix}%`);
  const loadByKey = async table =>
    keyBy(await selectRows(table), row => row.rosterId.slice(prefix.length));
  const [users, groups, schools] = await Promise.all(['users', 'groups', 'schools'].map(loadByKey));
  await selectRows('users').update({ passwordHash: await getPasswordHash() });

  function getSchoolId({ school, group, guardianOf }) {
    const [groupKey] = [group].flat();
    return schools[school]?.id ?? groups[groupKey]?.schoolId ?? getSchoolId(people[guardianOf[0]]);
  }
  const accounts = mapValues(people, (person, key) => ({
    id: users[key].id,
    rosterId: users[key].rosterId,
    username: users[key].username,
    displayName: person.name,
    schoolId: getSchoolId(person),
    token: randomBytes(16).toString('hex'),
  }));
  const now = clock.getCurrentTime();
  await db('sessions').insert(
    Object.values(accounts).map(({ id, token }) => ({
      userId: id,
      tokenHash: hashSha256(token),
      createdAt: now,
      lastUsedAt: now,
    }))
  );
  return {
    prefix,
    accounts,
    groupIds: mapValues(groups, group => group.id),
    schoolIds: mapValues(schools, school => school.id),
  };
}
