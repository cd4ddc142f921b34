import type {
  AttendanceChild,
  AttendanceNotice,
  AttendanceNoticeQuery,
} from '@kvist/contract/attendance';
import type { Page } from '@kvist/contract/common';
import { isStaffRole } from '@kvist/contract/roles';
import { toSchoolDate } from '@kvist/contract/time';
import type { Knex } from 'knex';

import { attendanceNoticeAccess, buildReportableChildrenQuery } from '../../access/attendance';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';

function selectNotices(
  context: RequestContext,
  filter: Knex.Raw,
  rowLimit: number
): Promise<AttendanceNotice[]> {
  return queryRows<AttendanceNotice>(
    context.db,
    `select attendance_notices.id, kind, child_id, start_date, end_date, version, pickup_name,
       cancelled_at is not null as is_cancelled,
       to_char(pickup_time, 'HH24:MI') as pickup_time, min(groups.name) as group_name,
       (select display_name from users where id = child_id) as child_name,
       (select display_name from users where id = author_id and :isStaff) as author_name
     from attendance_notices
     join (:children) membership on membership.user_id = child_id
     join groups on groups.id = membership.group_id
     where :readFilter and :filter
     group by attendance_notices.id order by start_date, attendance_notices.id limit :rowLimit`,
    {
      filter,
      rowLimit,
      readFilter: attendanceNoticeAccess.buildReadFilter(context),
      isStaff: isStaffRole(context.principal.role),
      children: buildReportableChildrenQuery(context),
    }
  );
}

export async function listAttendanceNotices(
  context: RequestContext,
  query: AttendanceNoticeQuery
): Promise<Page<AttendanceNotice>> {
  const { db, clock } = context;
  const { groupId, childId, date, cursor, limit } = query;
  // Rejects an out-of-scope groupId or childId.
  narrowContext(context, query);
  const firstDate = date ?? toSchoolDate(clock.getCurrentTime());
  const filter = joinFilters(db, [
    buildSql(db, 'cancelled_at is null and end_date >= :firstDate', { firstDate }),
    date && buildSql(db, 'start_date <= :date', { date }),
    childId && buildSql(db, 'child_id = :childId', { childId }),
    groupId && buildSql(db, 'groups.id = :groupId', { groupId }),
    buildKeysetFilter(db, { columns: 'start_date, attendance_notices.id', order: 'asc', cursor }),
  ]);
  return toPage(await selectNotices(context, filter, limit + 1), limit, notice => notice.startDate);
}

export async function getAttendanceNotice(
  context: RequestContext,
  id: string
): Promise<AttendanceNotice> {
  const filter = buildSql(context.db, 'attendance_notices.id = :id', { id });
  const [notice] = await selectNotices(context, filter, 1);
  if (!notice) throw new NotFoundError('id', id);
  return notice;
}

export function listAttendanceChildren(context: RequestContext): Promise<AttendanceChild[]> {
  return queryRows<AttendanceChild>(
    context.db,
    `select users.id, users.display_name, min(groups.name) as group_name
     from (:children) membership
     join users on users.id = membership.user_id
     join groups on groups.id = membership.group_id and groups.school_id = :schoolId
     group by users.id order by users.display_name`,
    { children: buildReportableChildrenQuery(context), schoolId: context.principal.schoolId }
  );
}
