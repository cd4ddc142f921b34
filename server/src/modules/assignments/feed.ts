import type { FeedAssignment } from '@kvist/contract/assignments';
import type { ScopeQuery } from '@kvist/contract/common';
import type { Feed } from '@kvist/contract/feed';
import { addDaysToDate, getStartOfSchoolDate, toSchoolDate } from '@kvist/contract/time';

import { REOPENED_IDS_QUERY } from './queries';
import { assignmentAccess } from '../../access/assignments';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';

const DUE_SOON_DAYS = 7;

const DUE_SOON_IDS_QUERY = `
  select id from assignments
  where group_id = any(:groupIds) and status = 'published' and due_at >= :now and due_at < :endsAt`;

// Both queries collect their ids from indexes first, so that neither scans the group's history.
const TEACHER_QUERY = `
  select id, subject, title, due_at,
    (select count(*) from submissions
     where assignment_id = assignments.id and state = 'submitted') as review_count
  from assignments
  where :readFilter and id = any(array(${DUE_SOON_IDS_QUERY}
    union all
    select assignment_id from submissions where group_id = any(:groupIds) and state = 'submitted'))
  order by due_at, id`;

const FAMILY_QUERY = `
  select assignments.id, subject, title, min(own.due_at) as due_at,
    bool_or(own.is_returned) as is_returned
  from assignments
  join active_child_memberships(:now) member
    on member.group_id = assignments.group_id and member.user_id = any(:childIds),
    submission_status(assignments.id, assignments.due_at, member.user_id) own
  where assignments.id = any(array(${DUE_SOON_IDS_QUERY} union all ${REOPENED_IDS_QUERY}))
    and :readFilter and status = 'published' and own.is_missing
    and case when own.is_returned then allow_late or own.due_at >= :now
      else own.due_at >= :now and own.due_at < :endsAt end
  group by assignments.id order by due_at, assignments.id`;

/** What is due within DUE_SOON_DAYS calendar days, returned work, and work that waits for review. */
export async function getAssignmentFeed(
  context: RequestContext,
  query: ScopeQuery
): Promise<Pick<Feed, 'assignments'>> {
  const { role, schoolKind } = context.principal;
  if (schoolKind !== 'school') return { assignments: [] };
  const scope = narrowContext(context, query);
  const now = context.clock.getCurrentTime();
  const assignments = await queryRows<FeedAssignment>(
    context.db,
    role === 'teacher' ? TEACHER_QUERY : FAMILY_QUERY,
    {
      now,
      endsAt: getStartOfSchoolDate(addDaysToDate(toSchoolDate(now), DUE_SOON_DAYS + 1)),
      groupIds: scope.principal.groupIds,
      childIds: scope.principal.childIds,
      readFilter: assignmentAccess.buildReadFilter(scope),
    }
  );
  return { assignments };
}
