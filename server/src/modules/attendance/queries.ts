import type {
  AttendanceChild,
  AttendanceNotice,
  AttendanceNoticeQuery,
} from '@kvist/contract/attendance';
import type { Page, PersonPageQuery } from '@kvist/contract/common';
import { isStaffRole } from '@kvist/contract/roles';
import { toSchoolDate } from '@kvist/contract/time';
import type { Knex } from 'knex';

import { attendanceNoticeAccess, buildReportableChildrenQuery } from '../../access/attendance';
import { narrowContext } from '../../access/scope';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';
import { NotFoundError } from '../../http/errors';
import {
  buildCurrentPeopleFilter,
  buildPersonPageQuery,
  toPersonPage,
} from '../people/schoolPeople';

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

export async function listAttendanceChildren(
  context: RequestContext,
  query: PersonPageQuery
): Promise<Page<AttendanceChild>> {
  const { db } = context;

  function buildGroupNameColumn(childIdColumn: string): Knex.Raw {
    return buildSql(
      db,
      `(select min(name) from (:children) membership join groups on groups.id = group_id
        where membership.user_id = ${childIdColumn})`,
      { children: buildReportableChildrenQuery(context) }
    );
  }

  const filter = buildSql(db, ':currentFilter and :groupName is not null', {
    currentFilter: buildCurrentPeopleFilter(context, ['child', 'student']),
    groupName: buildGroupNameColumn('school_people.user_id'),
  });
  const children = await queryRows<AttendanceChild>(
    db,
    'select *, :groupName as group_name from (:pageQuery) page order by display_name, id',
    {
      groupName: buildGroupNameColumn('page.id'),
      pageQuery: buildPersonPageQuery(context, filter, query),
    }
  );
  return toPersonPage(children, query.limit);
}
