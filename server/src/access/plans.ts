import { STAFF_ROLES } from '@kvist/contract/roles';
import type { Knex } from 'knex';

import type { RequestContext } from '../context';
import { createGroupMaterialAccess } from './groupMaterial';
import type { PermissionTable } from './permissions';
import type { EditableRecordAccess, RecordAccess } from './recordAccess';
import { buildSql } from '../db/query';

export const PLAN_PERMISSIONS = {
  read: [...STAFF_ROLES, 'parent', 'student'],
  write: STAFF_ROLES,
  useActivities: STAFF_ROLES,
  useReflections: STAFF_ROLES,
  readTermReport: STAFF_ROLES,
} satisfies PermissionTable;

export const planAccess = createGroupMaterialAccess({
  type: 'plan',
  table: 'plans',
  publishedAt: 'plans.published_at',
  currentUntil: 'plans.end_date',
});

/** Staff may also link to a deleted plan, which a post that was queued offline can refer to. */
export function buildLinkablePlanFilter(context: RequestContext): Knex.Raw {
  return buildSql(context.db, '(:readFilter or :editFilter)', {
    readFilter: planAccess.buildReadFilter(context),
    editFilter: planAccess.buildEditFilter(context),
  });
}

/** Access to rows with a `plan_id` that only the staff of the plan's group read and edit. */
function createPlanItemAccess(type: string, table: string): EditableRecordAccess {
  function buildFilter(context: RequestContext): Knex.Raw {
    return buildSql(
      context.db,
      `(select deleted_at is null and :editFilter from plans where id = ${table}.plan_id)`,
      { editFilter: planAccess.buildEditFilter(context) }
    );
  }
  return { type, table, buildReadFilter: buildFilter, buildEditFilter: buildFilter };
}

export const planActivityAccess = createPlanItemAccess('planActivity', 'plan_activities');
export const planReflectionAccess = createPlanItemAccess('planReflection', 'plan_reflections');

export const PLAN_ACCESSES: RecordAccess[] = [planAccess];
