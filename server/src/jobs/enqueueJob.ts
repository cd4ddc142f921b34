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

/** Adds one job per payload in a single statement. */
export async function enqueueJobs(db: Knex, name: string, payloads: object[]): Promise<void> {
  await queryRows(
    db,
    `select from json_array_elements(:payloads::json) payloads,
       graphile_worker.add_job(:name, payloads.value)`,
    { name, payloads: JSON.stringify(payloads) }
  );
}
