import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';

import { selectWeeklyLetters } from './queries';
import { narrowContext } from '../../access/scope';
import { weeklyLetterAccess } from '../../access/weeklyLetters';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';

const FEED_LETTER_COUNT = 3;

export async function getWeeklyLetterFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'weeklyLetters'>> {
  const filter = buildSql(context.db, ':readFilter and published_at <= :now', {
    readFilter: weeklyLetterAccess.buildReadFilter(narrowContext(context, query)),
    now: context.clock.getCurrentTime(),
  });
  return { weeklyLetters: await selectWeeklyLetters(context, filter, FEED_LETTER_COUNT) };
}
