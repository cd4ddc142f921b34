import { randomBytes } from 'node:crypto';

import { hashSha256 } from '@kvist/server/hashing';
import { importRoster } from '@kvist/server/modules/roster/importRoster';
import { hash } from '@node-rs/argon2';
import { isEmptyObject, keyBy, mapValues, once, pickBy } from 'es-toolkit';

import { TEST_PASSWORD } from '../actors';
import { insertDefaultRoster } from './defaultRoster';
import { FIXTURE_PEOPLE, toRosterEntries, UNIT_KEYS } from './fixtureRoster';

// A hash holds its own cost parameters, so these make every sign-in of a test fast.
const getPasswordHash = once(() => hash(TEST_PASSWORD, { memoryCost: 8, timeCost: 1 }));

/**
 * Imports FIXTURE_PEOPLE as schools of their own, and returns their ids and tokens as plain data.
 * `changes` maps a key to changed fields, to a new person, or to null to leave the person out.
 */
export async function importFixture(server, changes = {}, existingPrefix?) {
  const prefix = existingPrefix ?? `${randomBytes(6).toString('hex')}.`;
  const { db, clock } = server;
  const changedPeople = mapValues(
    changes,
    (fields, key) => fields && { ...FIXTURE_PEOPLE[key], ...fields }
  );
  const people = pickBy({ ...FIXTURE_PEOPLE, ...changedPeople }, Boolean);
  const entries = toRosterEntries(prefix, people);
  if (!existingPrefix && isEmptyObject(changes)) await insertDefaultRoster(server, prefix);
  else await importRoster(server, { entries, issues: [] }, { allowRemovals: true });

  const rosterIds = [...Object.keys(people), ...UNIT_KEYS].map(key => prefix + key);
  const selectRows = table => db(table).whereIn('rosterId', rosterIds);
  const keyRows = rows => keyBy(rows, row => row.rosterId.slice(prefix.length));
  const schools = keyRows(await selectRows('schools'));
  const groups = keyRows(await selectRows('groups'));
  const passwordHash = await getPasswordHash();
  const users = keyRows(
    await selectRows('users').update({ passwordHash }, ['id', 'rosterId', 'username'])
  );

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
