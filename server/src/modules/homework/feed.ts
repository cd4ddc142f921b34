import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import { toSchoolDate } from '@kvist/contract/time';

import { selectHomework } from './queries';
import { homeworkAccess } from '../../access/homework';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildSql } from '../../db/query';

const FEED_PERIOD_DAYS = 7;
const FEED_HOMEWORK_COUNT = 20;

export async function getHomeworkFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'homework'>> {
  const { db, clock, principal } = context;
  if (principal.schoolKind !== 'school') return { homework: [] };
  const filter = buildSql(
    db,
    `:readFilter and due_date between :today and :today::date + ${FEED_PERIOD_DAYS}`,
    {
      readFilter: homeworkAccess.buildReadFilter(narrowContext(context, query)),
      today: toSchoolDate(clock.getCurrentTime()),
    }
  );
  return { homework: await selectHomework(context, filter, FEED_HOMEWORK_COUNT) };
}
