import type { Knex } from 'knex';

import { queryRows } from '../db/query';

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  db: Knex,
  name: string,
  payload: object,
  runAt?: Date
): Promise<void> {
  await queryRows(
    db,
    'select from graphile_worker.add_job(:name, :payload::json, run_at => :runAt)',
    { name, payload: JSON.stringify(payload), runAt: runAt ?? null }
  );
}
