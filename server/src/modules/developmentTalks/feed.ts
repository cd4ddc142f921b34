import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import { isStaffRole } from '@kvist/contract/roles';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import type { Knex } from 'knex';

import { buildTalkScopeFilter, selectDevelopmentTalks } from './queries';
import type { RequestContext } from '../../context';
import { buildSql, joinFilters } from '../../db/query';

const STAFF_LOOKAHEAD_DAYS = 7;
const FAMILY_LOOKBACK_DAYS = 14;
const FEED_TALK_COUNT = 50;

/** Staff get the talks to hold within a week; families get open and recently held ones. */
function buildRelevanceFilter({ db, clock, principal }: RequestContext): Knex.Raw {
  const now = clock.getCurrentTime();
  if (!isStaffRole(principal.role)) {
    const since = subDays(now, FAMILY_LOOKBACK_DAYS);
    return buildSql(db, 'held_at is null or held_at > :since', { since });
  }
  return buildSql(
    db,
    `held_at is null and (scheduled_at < :until or exists (
       select from active_bookings booking
       join time_slots on time_slots.id = booking.time_slot_id
       where booking.talk_id = development_talks.id and time_slots.starts_at < :until))`,
    { until: addDays(now, STAFF_LOOKAHEAD_DAYS) }
  );
}

export async function getDevelopmentTalkFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'developmentTalks'>> {
  const filter = joinFilters(context.db, [
    buildTalkScopeFilter(context, query),
    buildRelevanceFilter(context),
  ]);
  return { developmentTalks: await selectDevelopmentTalks(context, filter, FEED_TALK_COUNT) };
}
