import type { Page } from '@kvist/contract/common';
import type {
  DevelopmentTalk,
  DevelopmentTalkListItem,
  DevelopmentTalkQuery,
} from '@kvist/contract/developmentTalks';
import { isStaffRole } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import { buildAvailableFilter } from './timeSlotQueries';
import {
  buildAnswerFilter,
  buildBookingFilter,
  buildSummaryFilter,
  developmentTalkAccess,
} from '../../access/developmentTalks';
import { buildIdentityFilter } from '../../access/people';
import { lockEditableRecord } from '../../access/recordAccess';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

export interface DevelopmentTalkRow extends Pick<
  DevelopmentTalk,
  'id' | 'studentId' | 'teacherId' | 'status' | 'questions' | 'summary' | 'goals' | 'version'
> {
  /** The time that staff set. */
  scheduledAt: string | null;
  durationMinutes: number;
}

/** Orders answers, bookings and status changes of one talk until the transaction ends. */
export function lockDevelopmentTalk(
  transaction: RequestContext,
  id: string
): Promise<DevelopmentTalkRow> {
  return lockEditableRecord(transaction, developmentTalkAccess, id);
}

/** Selects one row with the talk's `appointments` and the `scheduled_at` that applies to the caller. */
function buildScheduleQuery(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    `select (array_agg(starts_at order by precedence, starts_at))[1] as scheduled_at,
       coalesce(json_agg(json_build_object(
         'timeSlotId', time_slot_id, 'guardianName', guardian_name,
         'startsAt', starts_at, 'endsAt', ends_at, 'location', location
       ) order by starts_at), '[]') as appointments
     from (
       select time_slots.id as time_slot_id, guardian.display_name as guardian_name,
         time_slots.starts_at, time_slots.ends_at, time_slots.location,
         case when guardian.id = :userId then 1 else 3 end as precedence
       from active_bookings booking
       join time_slots on time_slots.id = booking.time_slot_id
       join users guardian on guardian.id = booking.guardian_id
       where booking.talk_id = development_talks.id and :bookingFilter
       union all
       select null, null, development_talks.scheduled_at,
         development_talks.scheduled_at + development_talks.duration_minutes * interval '1 minute',
         development_talks.location, 2
       where development_talks.scheduled_at is not null
     ) appointment`,
    { userId: context.principal.userId, bookingFilter: buildBookingFilter(context) }
  );
}

/** Lists the talks that match `filter`, newest first. The caller includes the read filter. */
export function selectDevelopmentTalks<Talk = DevelopmentTalkListItem>(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number,
  detailColumns: Knex.Raw | null = null
): Promise<Talk[]> {
  return queryRows<Talk>(
    context.db,
    `select development_talks.id, student.id as student_id, student.display_name as student_name,
       teacher.id as teacher_id, teacher.display_name as teacher_name,
       status, version, development_talks.created_at, held_at, schedule.*,
       jsonb_array_length(questions) as question_count,
       (select json_build_object(
           'student', count(*) filter (where author_kind = 'student'),
           'guardian', count(distinct question_id) filter (where author_kind = 'guardian'))
        from development_talk_answers answer
        where answer.talk_id = development_talks.id and :answerFilter) as answer_counts
       ${detailColumns ? ', :detailColumns' : ''}
     from (
       select * from development_talks where :filter
       order by created_at desc, id desc limit :rowLimit
     ) development_talks
     join users student on student.id = development_talks.student_id
     left join users teacher on teacher.id = development_talks.teacher_id and :identityFilter
     cross join lateral (:scheduleQuery) schedule
     order by development_talks.created_at desc, development_talks.id desc`,
    {
      filter,
      rowLimit,
      detailColumns,
      answerFilter: buildAnswerFilter(context),
      identityFilter: buildIdentityFilter(context, 'teacher'),
      scheduleQuery: buildScheduleQuery(context),
    }
  );
}

/** Matches the readable talks of one group, one child, or all that the principal has. */
export function buildTalkScopeFilter(
  context: RequestContext,
  { groupId, childId, studentId }: Omit<DevelopmentTalkQuery, 'limit'>
): Knex.Raw {
  const { db, clock } = context;
  const scope = narrowContext(context, { groupId, childId: studentId ?? childId });
  return joinFilters(db, [
    developmentTalkAccess.buildReadFilter(scope),
    groupId &&
      buildSql(
        db,
        `student_id = any(array(
           select user_id from active_child_memberships(:now) where group_id = :groupId))`,
        { groupId, now: clock.getCurrentTime() }
      ),
  ]);
}

export async function listDevelopmentTalks(
  context: RequestContext,
  query: DevelopmentTalkQuery
): Promise<Page<DevelopmentTalkListItem>> {
  const { cursor, limit } = query;
  const filter = joinFilters(context.db, [
    buildTalkScopeFilter(context, query),
    buildKeysetFilter(context.db, { columns: 'created_at, id', order: 'desc', cursor }),
  ]);
  const talks = await selectDevelopmentTalks(context, filter, limit + 1);
  return toPage(talks, limit, talk => talk.createdAt);
}

function buildCanBookColumn(context: RequestContext): Knex.Raw {
  const { db, clock, principal } = context;
  if (principal.role !== 'parent') return buildSql(db, 'false');
  return buildSql(
    db,
    `(held_at is null and exists (
       select from active_child_memberships(:now) membership
       join time_slots on time_slots.group_id = membership.group_id
       where membership.user_id = development_talks.student_id and :availableFilter))`,
    { now: clock.getCurrentTime(), availableFilter: buildAvailableFilter(context) }
  );
}

function buildDetailColumns(context: RequestContext): Knex.Raw {
  return buildSql(
    context.db,
    `questions, :canBookColumn as can_book,
     array(select log_entry_id from development_talk_log_entries
       join log_entries on log_entries.id = log_entry_id and log_entries.deleted_at is null
       where talk_id = development_talks.id and :isStaff) as log_entry_ids,
     case when :summaryFilter then summary else '' end as summary,
     case when :summaryFilter then goals else '{}' end as goals,
     coalesce((
       select previous.goals from development_talks previous
       where previous.student_id = development_talks.student_id
         and previous.school_id = development_talks.school_id
         and previous.held_at < coalesce(development_talks.held_at, 'infinity')
       order by previous.held_at desc limit 1), '{}') as previous_goals,
     (select coalesce(json_agg(json_build_object(
         'by', answer.author_kind, 'questionId', answer.question_id, 'text', answer.text,
         'userId', author.id, 'userName', author.display_name
       ) order by answer.author_kind desc, author.display_name), '[]')
      from development_talk_answers answer
      left join users author on author.id = answer.author_id and :identityFilter
      where answer.talk_id = development_talks.id and :answerFilter) as answers`,
    {
      isStaff: isStaffRole(context.principal.role),
      canBookColumn: buildCanBookColumn(context),
      summaryFilter: buildSummaryFilter(context),
      answerFilter: buildAnswerFilter(context),
      identityFilter: buildIdentityFilter(context, 'author'),
    }
  );
}

export async function getDevelopmentTalk(
  context: RequestContext,
  id: string
): Promise<DevelopmentTalk> {
  const filter = buildSql(context.db, 'id = :id and :readFilter', {
    id,
    readFilter: developmentTalkAccess.buildReadFilter(context),
  });
  const detailColumns = buildDetailColumns(context);
  const [talk] = await selectDevelopmentTalks<DevelopmentTalk>(context, filter, 1, detailColumns);
  if (!talk) throw new NotFoundError('id', id);
  return talk;
}
