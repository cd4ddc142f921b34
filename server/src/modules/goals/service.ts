import type { Goal, GoalBatchCreate } from '@kvist/contract/goals';
import type { Knex } from 'knex';

import { buildGoalDeleteFilter, buildGoalReadFilter } from '../../access/goals';
import type { RequestContext } from '../../context';
import { buildSql, queryRows, runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError } from '../../http/errors';
import type { CreateResult } from '../../http/router';
import { recordAuditEvent } from '../audit/events';
import { claimRecordId } from '../records/idempotency';

function selectGoals(context: RequestContext, filter: Knex.Raw): Promise<Goal[]> {
  return queryRows<Goal>(
    context.db,
    `select id, section, area, area_en, label, label_en, is_summary,
       school_id is not null as is_local, :deleteFilter as can_delete, used_at as last_used_at
     from goals left join goal_uses on goal_id = goals.id and user_id = :userId
     where :readFilter and :filter order by position`,
    {
      filter,
      userId: context.principal.userId,
      readFilter: buildGoalReadFilter(context),
      deleteFilter: buildGoalDeleteFilter(context),
    }
  );
}

export function listGoals(context: RequestContext): Promise<Goal[]> {
  return selectGoals(context, buildSql(context.db, 'archived_at is null'));
}

async function insertGoals(transaction: RequestContext, input: GoalBatchCreate): Promise<void> {
  const { db, principal } = transaction;
  const areaGoal = (await listGoals(transaction)).find(
    goal => goal.area.toLowerCase() === input.area.toLowerCase()
  );
  const rows = input.goals.map(goal => ({
    ...goal,
    area: areaGoal?.area ?? input.area,
    areaEn: areaGoal?.areaEn,
    schoolId: principal.schoolId,
    schoolKind: principal.schoolKind,
    authorId: principal.userId,
  }));
  const insertedRows = await db('goals').insert(rows).onConflict('id').ignore().returning('id');
  if (insertedRows.length < rows.length) {
    throw new ConflictError('id_conflict', 'An id in goals is already in use');
  }
  await recordAuditEvent(transaction, 'goal.create', input.id);
}

export function createGoalBatch(
  context: RequestContext,
  input: GoalBatchCreate
): Promise<CreateResult<Goal[]>> {
  return runInTransaction(context, async transaction => {
    const isNew = await claimRecordId(transaction, 'goalBatch', input.id);
    if (isNew) await insertGoals(transaction, input);
    const ids = input.goals.map(goal => goal.id);
    const goals = await selectGoals(transaction, buildSql(context.db, 'id = any(:ids)', { ids }));
    if (goals.length === 0) throw new NotFoundError('id', input.id);
    return { record: goals, isNew };
  });
}

/** Removes the goal from the picker. Records that link to it keep it. */
export function archiveGoal(context: RequestContext, id: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const rowCount = await transaction
      .db('goals')
      .where({ id })
      .where(buildGoalDeleteFilter(transaction))
      .update({ archivedAt: context.clock.getCurrentTime() });
    if (rowCount === 0) throw new NotFoundError('id', id);
    await recordAuditEvent(transaction, 'goal.delete', id);
  });
}
