import { randomUUID } from 'node:crypto';

import { writeChanges } from '@kvist/server/modules/roster/changes';
import { getChangesByTable, planImport } from '@kvist/server/modules/roster/planImport';
import { memoize, once } from 'es-toolkit';

import { FIXTURE_PEOPLE, toRosterEntries } from './fixtureRoster';

const PLANNED_PREFIX = 'planned.';
const PLANNED_AT = new Date();
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

const planDefaultRoster = once(async server => {
  const context = { ...server, clock: { getCurrentTime: () => PLANNED_AT } };
  const entries = toRosterEntries(PLANNED_PREFIX, FIXTURE_PEOPLE);
  return JSON.stringify(getChangesByTable(await planImport(context, { entries, issues: [] })));
});

/** Writes the rows that importing FIXTURE_PEOPLE would. Reusing one plan is several times faster. */
export async function insertDefaultRoster(server, prefix) {
  const json = (await planDefaultRoster(server))
    .replaceAll(PLANNED_PREFIX, prefix)
    .replaceAll(PLANNED_AT.toISOString(), server.clock.getCurrentTime().toISOString())
    .replaceAll(
      UUID_PATTERN,
      memoize(() => randomUUID())
    );
  for (const [table, changes] of Object.entries(JSON.parse(json))) {
    await writeChanges(server.db, table, changes);
  }
}
