import { randomUUID } from 'node:crypto';

import { keyBy, uniqBy } from 'es-toolkit';

import { createPeriod, diffPeriods, type PeriodColumns } from './periods';
import type { RosterDates, TableChanges } from './types';
import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';

interface GuardianLinkKey {
  guardianUserId: string;
  childUserId: string;
}

export type RosterGuardianLink = GuardianLinkKey & RosterDates;
export type GuardianLinkRow = GuardianLinkKey & PeriodColumns & { id: string };

export interface GuardianLinkPlan {
  storedRows: GuardianLinkRow[];
  changes: TableChanges<GuardianLinkRow>;
}

export function getGuardianLinkKey({ guardianUserId, childUserId }: GuardianLinkKey): string {
  return `${guardianUserId} ${childUserId}`;
}

/**
 * The roster decides the links of the children that it lists, and of those who leave its schools.
 * A child who has moved to another school keeps the links from that school's roster.
 */
export async function planGuardianLinks(
  { db, clock }: DatabaseContext,
  scope: { schoolIds: string[]; childIds: string[] },
  links: RosterGuardianLink[]
): Promise<GuardianLinkPlan> {
  const now = clock.getCurrentTime().toISOString();
  // blocked_at is neither read nor written, so a block survives every import.
  const storedRows = await queryRows<GuardianLinkRow>(
    db,
    `select id, guardian_user_id, child_user_id, start_date, end_date, starts_at, ends_at, is_in_roster
     from guardian_links
     where child_user_id in (
       select unnest(:childIds::uuid[])
       union
       select user_id from memberships where is_in_roster
       group by user_id having bool_and(school_id = any(:schoolIds)))`,
    scope
  );
  const storedByKey = keyBy(storedRows, getGuardianLinkKey);
  const importedRows = uniqBy(links, getGuardianLinkKey).map(link => {
    const { guardianUserId, childUserId } = link;
    const stored: GuardianLinkRow | undefined = storedByKey[getGuardianLinkKey(link)];
    const period = createPeriod(link, stored?.isInRoster ? stored.startsAt : now);
    return { id: stored?.id ?? randomUUID(), guardianUserId, childUserId, ...period };
  });
  return { storedRows, changes: diffPeriods(storedRows, importedRows, now) };
}
