import { isStaffRole } from '@kvist/contract/roles';
import { toSchoolDate } from '@kvist/contract/time';
import { uniq } from 'es-toolkit';
import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import type { EditableRecordAccess } from './recordAccess';
import { buildMembershipPeriodFilter } from './scope';
import { buildAnyOperand, buildSql } from '../db/query';

interface GroupMaterialDefinition extends Pick<EditableRecordAccess, 'type' | 'table'> {
  /** A timestamptz expression. Families read nothing while it is null or in the future. */
  publishedAt: string;
  /** A date expression: the last day on which a child who joined later can read the record. */
  currentUntil: string;
}

/**
 * Access to material that one group's staff publish to its guardians and students. The table needs
 * `school_id`, `group_id`, `author_id` and `deleted_at`.
 */
export function createGroupMaterialAccess({
  type,
  table,
  publishedAt,
  currentUntil,
}: GroupMaterialDefinition): EditableRecordAccess {
  function buildEditFilter({ db, principal }: RequestContext): Knex.Raw {
    return buildSql(db, `${table}.group_id = :anyGroupId`, {
      anyGroupId: buildAnyOperand(db, isStaffRole(principal.role) ? principal.groupIds : []),
    });
  }

  function buildAudienceFilter(context: RequestContext): Knex.Raw {
    const { db, clock, principal } = context;
    const { role, groupIds, userId } = principal;
    if (isStaffRole(role)) {
      return buildSql(
        db,
        `${table}.group_id = any(:groupIds)
         or (${publishedAt} is null and ${table}.author_id = :userId)`,
        { groupIds, userId }
      );
    }
    if (role !== 'parent' && role !== 'student') return buildSql(db, 'false');
    const now = clock.getCurrentTime();
    const periodGroupIds = uniq(principal.membershipPeriods.map(period => period.groupId));
    return buildSql(
      db,
      `${table}.group_id = :anyPeriodGroupId and ${publishedAt} <= :now and (:periodFilter
         or (${table}.group_id = any(:groupIds) and ${currentUntil} >= :today))`,
      {
        now,
        groupIds,
        anyPeriodGroupId: buildAnyOperand(db, periodGroupIds),
        today: toSchoolDate(now),
        periodFilter: buildMembershipPeriodFilter(context, {
          groupIds: `array[${table}.group_id]`,
          publishedAt,
        }),
      }
    );
  }

  function buildReadFilter(context: RequestContext): Knex.Raw {
    return buildSql(
      context.db,
      `(${table}.school_id = :schoolId and ${table}.deleted_at is null and (:audienceFilter))`,
      { schoolId: context.principal.schoolId, audienceFilter: buildAudienceFilter(context) }
    );
  }

  return { type, table, buildReadFilter, buildEditFilter };
}
