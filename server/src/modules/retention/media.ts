import { subHours } from 'date-fns/subHours';
import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { Job } from '../../jobs/job';
import { getStorageKey } from '../media/service';

const UNATTACHED_RETENTION_HOURS = 30 * 24;
const STORAGE_REFS_PER_JOB = 100;
const IS_ATTACHED = 'exists (select from attachments where media_id = media.id)';

const payloadSchema = z.object({ storageRefs: z.array(z.string()) });

export const DELETE_MEDIA_OBJECTS_JOB: Job = {
  name: 'deleteMediaObjects',
  async run({ mediaStorage }, payload) {
    for (const storageRef of payloadSchema.parse(payload).storageRefs) {
      await mediaStorage.deleteObject(getStorageKey(storageRef, 'full'));
      await mediaStorage.deleteObject(getStorageKey(storageRef, 'thumbnail'));
    }
  },
};

async function markUnattachedMedia({ db, clock }: DatabaseContext): Promise<void> {
  await queryRows(
    db,
    `update media set unattached_since = :now where unattached_since is null and not ${IS_ATTACHED}`,
    { now: clock.getCurrentTime() }
  );
  // The statement above cannot see an attachment that was committed while it ran.
  await db.raw(
    `update media set unattached_since = null where unattached_since is not null and ${IS_ATTACHED}`
  );
}

/** The objects are deleted by jobs, so that a failure of the media store is retried. */
export async function purgeUnattachedMedia(context: DatabaseContext): Promise<void> {
  await markUnattachedMedia(context);
  await runInTransaction(context, async ({ db, clock }) => {
    const rows = await queryRows<{ storageRef: string }>(
      db,
      `delete from media where unattached_since < :cutoff and not ${IS_ATTACHED}
       returning storage_ref`,
      { cutoff: subHours(clock.getCurrentTime(), UNATTACHED_RETENTION_HOURS) }
    );
    for (const batch of chunk(rows, STORAGE_REFS_PER_JOB)) {
      const storageRefs = batch.map(row => row.storageRef);
      await enqueueJob(db, DELETE_MEDIA_OBJECTS_JOB.name, { storageRefs });
    }
  });
}
