import type { AuditEvent, AuditEventQuery } from '@kvist/contract/audit';
import type { Page } from '@kvist/contract/common';
import { SCHOOL_TIME_ZONE } from '@kvist/contract/time';

import { buildSchoolPersonFilter } from '../../access/admin';
import type { RequestContext } from '../../context';
import { buildKeysetFilter, toPage } from '../../db/pagination';
import { buildSql, joinFilters, queryRows } from '../../db/query';

const PERSON_JSON = `json_build_object('id', users.id, 'displayName', users.display_name)`;

export async function listAuditEvents(
  context: RequestContext,
  { category, userId, startDate, endDate, limit, cursor }: AuditEventQuery
): Promise<Page<AuditEvent>> {
  const { db, principal } = context;
  const timeZone = SCHOOL_TIME_ZONE;
  const filter = joinFilters(db, [
    buildSql(db, 'school_id = :schoolId', { schoolId: principal.schoolId }),
    category && buildSql(db, 'category = :category', { category }),
    userId && buildSql(db, 'actor_user_id = :userId or target_id = :userId', { userId }),
    startDate &&
      buildSql(db, 'created_at >= :startDate::timestamp at time zone :timeZone', {
        startDate,
        timeZone,
      }),
    endDate &&
      buildSql(db, `created_at < (:endDate::date + interval '1 day') at time zone :timeZone`, {
        endDate,
        timeZone,
      }),
    buildKeysetFilter(db, { columns: 'created_at, id', order: 'desc', cursor }),
  ]);
  const rows = await queryRows<AuditEvent>(
    db,
    `select id, action, category, created_at, actor_user_id, actor_role, target_id,
       (select ${PERSON_JSON} from users where users.id = actor_user_id) as actor,
       (select ${PERSON_JSON} from users where users.id = target_id and :personFilter)
         as target_person
     from audit_events where :filter order by created_at desc, id desc limit :rowLimit`,
    { filter, personFilter: buildSchoolPersonFilter(context, 'users.id'), rowLimit: limit + 1 }
  );
  return toPage(rows, limit, row => row.createdAt);
}
