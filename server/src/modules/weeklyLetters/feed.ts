import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import { selectWeeklyLetters } from './queries';
import { narrowContext } from '../../access/scope';
import { weeklyLetterAccess } from '../../access/weeklyLetters';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';

// Covers this week and the two before it. Older letters keep their unread mark in the list.
const FEED_PERIOD_DAYS = 21;
const FEED_LETTER_COUNT = 20;

export async function getWeeklyLetterFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'weeklyLetters'>> {
  const { db, clock } = context;
  const now = clock.getCurrentTime();
  const filter = buildSql(db, ':readFilter and published_at <= :now and week_start_date > :since', {
    now,
    since: addDaysToDate(toSchoolDate(now), -FEED_PERIOD_DAYS),
    readFilter: weeklyLetterAccess.buildReadFilter(narrowContext(context, query)),
  });
  return { weeklyLetters: await selectWeeklyLetters(context, filter, FEED_LETTER_COUNT) };
}
