import type { LinkedGoal } from '@kvist/contract/goals';
import { difference } from 'es-toolkit';
import type { Knex } from 'knex';

import { buildGoalReadFilter } from '../../access/goals';
import type { RequestContext } from '../../context';
import { buildSql, queryRows } from '../../db/query';
import { HttpError } from '../../http/errors';

/** Builds a JSON column with the `LinkedGoal`s of the record in `recordIdColumn`. */
export function buildGoalsColumn(db: Knex, recordIdColumn: string): Knex.Raw {
  return buildSql(
    db,
    `(select coalesce(json_agg(goal), '[]') from (
        select goals.id, section, area, area_en as "areaEn", label, label_en as "labelEn"
        from record_goals join goals on goals.id = record_goals.goal_id
        where record_goals.record_id = ${recordIdColumn} order by goals.position) goal)`
  );
}

export function addGoalIds<Row extends { goals: LinkedGoal[] }>(
  row: Row
): Row & { goalIds: string[] } {
  return { ...row, goalIds: row.goals.map(goal => goal.id) };
}

/** Matches the records, identified by `recordIdColumn`, that have a goal in `area`. */
export function buildAreaFilter(db: Knex, recordIdColumn: string, area: string): Knex.Raw {
  return buildSql(
    db,
    `array(select goal_id from record_goals where record_goals.record_id = ${recordIdColumn})
       && array(select id from goals where area = :area)`,
    { area }
  );
}

export function listRecordGoalIds(db: Knex, recordId: string): Promise<string[]> {
  return db('recordGoals').where({ recordId }).orderBy('goalId').pluck('goal_id');
}

/** Accepts archived goals, which an old record or a queued write can still refer to. */
async function requireGoals(context: RequestContext, goalIds: string[]): Promise<void> {
  const knownIds = await context
    .db('goals')
    .whereIn('id', goalIds)
    .where(buildGoalReadFilter(context))
    .pluck('id');
  const [unknownId] = difference(goalIds, knownIds);
  if (unknownId) throw new HttpError(404, 'goal_not_found', `goalId (${unknownId}) was not found`);
}

/** Sets the goals of every record in `recordIds`. Undefined `goalIds` leaves them unchanged. */
export async function saveRecordGoals(
  transaction: RequestContext,
  recordIds: string[],
  goalIds: string[] | undefined
): Promise<void> {
  const { db, clock, principal } = transaction;
  if (!goalIds) return;
  await db('recordGoals').whereIn('recordId', recordIds).whereNotIn('goalId', goalIds).delete();
  if (goalIds.length === 0) return;

  await requireGoals(transaction, goalIds);
  await queryRows(
    db,
    `with links as (
       insert into record_goals (record_id, goal_id)
       select record_id, goal_id
       from unnest(:recordIds::uuid[]) as record_id, unnest(:goalIds::uuid[]) as goal_id
       on conflict do nothing returning goal_id
     )
     insert into goal_uses (user_id, goal_id, used_at)
     select :userId, goal_id, :now from links group by goal_id order by goal_id
     on conflict (user_id, goal_id) do update set used_at = excluded.used_at`,
    { recordIds, goalIds, userId: principal.userId, now: clock.getCurrentTime() }
  );
}
