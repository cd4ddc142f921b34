import { LEAVING_REMINDER_DAYS } from '@kvist/contract/people';
import { importRoster } from '@kvist/server/modules/roster/importRoster';
import { expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { buildPeriod } from '../support/dates';
import { deliverPushes, registerDevice } from '../support/factories/notifications';
import { createFixture } from '../support/server/fixture';
import { FIXTURE_PEOPLE, toRosterEntries } from '../support/server/fixtureRoster';
import { server } from '../support/server/testServer';

async function createLeavingFixture(daysUntilLeaving) {
  const { endDate } = buildPeriod(daysUntilLeaving);
  const fixture = await createFixture({ child: { endDate } });
  await registerDevice(fixture.guardian);
  return { ...fixture, endDate };
}

async function getLeavingDate(guardian) {
  return (await getBody(guardian.get('/children'))).items[0].leavingDate;
}

async function deliverReminders(guardian) {
  await server.runJobs('sendLeavingReminders');
  return deliverPushes(server, guardian);
}

test("gives the roster's end date as leavingDate", async () => {
  const { guardian, endDate } = await createLeavingFixture(20);

  expect(await getLeavingDate(guardian)).toBe(endDate);
});

test('gives no leavingDate to a child who continues in another group', async () => {
  const { guardian, child, endDate } = await createLeavingFixture(20);
  const prefix = child.rosterId.replace(/child$/, '');
  const nextPeriod = { group: 'departmentGroup', startDate: buildPeriod(21).startDate };
  const entries = [
    ...toRosterEntries(prefix, { ...FIXTURE_PEOPLE, child: { ...FIXTURE_PEOPLE.child, endDate } }),
    ...toRosterEntries(prefix, { child: { ...FIXTURE_PEOPLE.child, ...nextPeriod } }),
  ];

  await importRoster(server, { entries, issues: [] });

  expect(await getLeavingDate(guardian)).toBeNull();
});

test('sends one push however often the job runs', async () => {
  const { guardian, child } = await createLeavingFixture(20);

  await deliverReminders(guardian);

  expect(await deliverReminders(guardian)).toMatchObject([
    { data: { kind: 'childProfile', childId: child.id } },
  ]);
});

test('sends no push to another family', async () => {
  const { otherGuardian } = await createLeavingFixture(20);
  await registerDevice(otherGuardian);

  expect(await deliverReminders(otherGuardian)).toEqual([]);
});

test('waits until the date is LEAVING_REMINDER_DAYS away', async () => {
  const { guardian } = await createLeavingFixture(LEAVING_REMINDER_DAYS + 2);
  expect(await deliverReminders(guardian)).toEqual([]);

  server.clock.advanceDays(3);

  expect(await deliverReminders(guardian)).toHaveLength(1);
});
