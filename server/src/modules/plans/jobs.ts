import { planAccess, planActivityAccess, planReflectionAccess } from '../../access/plans';
import type { DatabaseContext } from '../../context';
import type { Job } from '../../jobs/job';
import { getRestoreCutoff, purgeDeletedRecords } from '../records/deletion';

async function purgeDeletedPlans(context: DatabaseContext): Promise<void> {
  const { db, clock } = context;
  const planIds = db('plans').select('id').where('deletedAt', '<', getRestoreCutoff(clock));
  // The cascade from `plans` would leave these items' rows in `records`.
  for (const { table } of [planActivityAccess, planReflectionAccess]) {
    await db('records').whereIn('id', db(table).select('id').whereIn('planId', planIds)).delete();
  }
  await purgeDeletedRecords(context, planAccess);
}

export const PLAN_JOBS: Job[] = [
  { name: 'purgeDeletedPlans', schedule: '0 2 * * *', run: purgeDeletedPlans },
];
