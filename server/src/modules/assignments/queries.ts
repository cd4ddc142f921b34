import type { Assignment } from '@kvist/contract/assignments';
import type { Page, PageQuery, ScopeQuery } from '@kvist/contract/common';
import { difference } from 'es-toolkit';
import type { Knex } from 'knex';

import { buildStudentIdsQuery } from './students';
import { assignmentAccess } from '../../access/assignments';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import { buildAttachmentsColumn } from '../media/queries';
import { signRecordMedia, type WithUnsignedMedia } from '../media/signedUrls';
import { buildPlanLinkColumns } from '../plans/links';
import { buildUnreadFilter } from '../records/readReceipts';

function buildStatusesColumn(scope: RequestContext): Knex.Raw {
  return buildSql(
    scope.db,
    `(select coalesce(json_agg(json_build_object(
         'studentId', own.student_id, 'submissionId', own.submission_id, 'state', own.state,
         'isReturned', own.is_returned, 'submittedAt', own.submitted_at, 'late', own.late,
         'dueAt', own.due_at, 'isExtended', own.is_extended, 'isExcused', own.is_excused,
         'isPastDue', own.due_at < :now, 'hasUnreadFeedback',
           :isFamily and (own.is_returned or own.state = 'assessed') and :unreadFilter
       )), '[]')
      from (select distinct user_id from memberships
            where user_id = any(:childIds) and group_id = assignments.group_id) member,
        submission_status(assignments.id, assignments.due_at, member.user_id) own
     ) as student_statuses`,
    {
      childIds: scope.principal.childIds,
      now: scope.clock.getCurrentTime(),
      isFamily: scope.principal.role !== 'teacher',
      unreadFilter: buildUnreadFilter(scope, 'own.submission_id'),
    }
  );
}

function buildCountsColumn({ db, clock }: RequestContext): Knex.Raw {
  return buildSql(
    db,
    `'[]'::json as student_statuses,
     (select json_build_object(
         'assessed', count(*) filter (where state = 'assessed'),
         'submitted', count(*) filter (where state = 'submitted'),
         'missing', (select count(*) from (
           select student_id from assigned_students(assignments.group_id, assignments.due_at, :now)
           except select student_id from submissions
             where assignment_id = assignments.id and state <> 'draft'
           except select student_id from assignment_overrides
             where assignment_id = assignments.id and is_excused) missing))
      from submissions where assignment_id = assignments.id) as submission_counts`,
    { now: clock.getCurrentTime() }
  );
}

interface SelectOptions {
  filter: Knex.Raw;
  rowLimit: number;
  scopeQuery: ScopeQuery;
}

async function selectAssignments(
  context: RequestContext,
  { filter, rowLimit, scopeQuery }: SelectOptions
): Promise<Assignment[]> {
  const scope = narrowContext(context, scopeQuery);
  const isWholeGroup = context.principal.role === 'teacher' && !scopeQuery.childId;
  const rows = await queryRows<WithUnsignedMedia<Assignment>>(
    context.db,
    `select id, group_id, matrix_id, status, subject, title, instructions, due_at, allow_late,
       version, created_at, published_at, :attachmentsColumn as media, :submissionColumns,
       :planLinkColumns,
       (select name from groups where groups.id = assignments.group_id) as group_name
     from (
       select * from assignments where :filter and :readFilter
       order by due_at desc, id desc limit :rowLimit
     ) assignments
     order by due_at desc, id desc`,
    {
      filter,
      rowLimit,
      readFilter: assignmentAccess.buildReadFilter(scope),
      attachmentsColumn: buildAttachmentsColumn(context, 'assignments.id'),
      planLinkColumns: buildPlanLinkColumns(context, 'assignments'),
      submissionColumns: isWholeGroup ? buildCountsColumn(scope) : buildStatusesColumn(scope),
    }
  );
  return rows.map(row => signRecordMedia(context, row));
}

/** Narrows a teacher's list to the assignments that were given to one student. */
function buildStudentFilter(context: RequestContext, studentId: string): Knex.Raw {
  return buildSql(context.db, `status <> 'draft' and :studentId in (:studentIdsQuery)`, {
    studentId,
    studentIdsQuery: buildStudentIdsQuery(context),
  });
}

async function selectAssignmentPage(
  context: RequestContext,
  { cursor, limit, ...scopeQuery }: PageQuery & ScopeQuery
): Promise<Page<Assignment>> {
  const { db, principal } = context;
  const { childId } = scopeQuery;
  const filter = joinFilters(db, [
    principal.role === 'teacher' && childId && buildStudentFilter(context, childId),
    buildKeysetFilter(db, { columns: 'due_at, id', order: 'desc', cursor }),
  ]);
  const assignments = await selectAssignments(context, { filter, scopeQuery, rowLimit: limit + 1 });
  return toPage(assignments, limit, assignment => assignment.dueAt);
}

/** Selects the assignments that a return or an extension has made due again. */
export const REOPENED_IDS_QUERY = `
  select assignment_id from assignment_overrides where student_id = any(:childIds) and due_at >= :now
  union all
  select assignment_id from submissions where student_id = any(:childIds) and is_returned`;

/** A family's first page also holds every reopened assignment, however old it is. */
async function listFamilyAssignments(
  context: RequestContext,
  { cursor, limit, ...scopeQuery }: PageQuery & ScopeQuery
): Promise<Page<Assignment>> {
  const { db, clock } = context;
  const { childIds } = narrowContext(context, scopeQuery).principal;
  const [page, reopenedRows] = await Promise.all([
    selectAssignmentPage(context, { cursor, limit, ...scopeQuery }),
    queryRows<{ assignmentId: string }>(db, REOPENED_IDS_QUERY, {
      childIds,
      now: clock.getCurrentTime(),
    }),
  ]);
  const reopenedIds = reopenedRows.map(row => row.assignmentId);
  if (cursor) return { ...page, items: page.items.filter(({ id }) => !reopenedIds.includes(id)) };

  const ids = difference(
    reopenedIds,
    page.items.map(({ id }) => id)
  );
  if (ids.length === 0) return page;
  const filter = buildSql(db, 'id = any(:ids)', { ids });
  const olderItems = await selectAssignments(context, { filter, scopeQuery, rowLimit: ids.length });
  return { ...page, items: [...page.items, ...olderItems] };
}

export function listAssignments(
  context: RequestContext,
  query: PageQuery & ScopeQuery
): Promise<Page<Assignment>> {
  const isTeacher = context.principal.role === 'teacher';
  return isTeacher ? selectAssignmentPage(context, query) : listFamilyAssignments(context, query);
}

export async function getAssignment(context: RequestContext, id: string): Promise<Assignment> {
  const filter = buildSql(context.db, 'id = :id', { id });
  const [assignment] = await selectAssignments(context, { filter, scopeQuery: {}, rowLimit: 1 });
  if (!assignment) throw new NotFoundError('assignmentId', id);
  return assignment;
}
