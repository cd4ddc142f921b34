import { subHours } from 'date-fns/subHours';
import { chunk } from 'es-toolkit';
import type { Knex } from 'knex';
import { z } from 'zod';

import type { DatabaseContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import type { MediaStorage } from '../../integrations/storage/mediaStorage';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { Job } from '../../jobs/job';
import { getStorageKey } from '../media/service';

const UNATTACHED_RETENTION_HOURS = 30 * 24;
const STORAGE_REFS_PER_JOB = 100;
const IS_ATTACHED = 'exists (select from attachments where media_id = media.id)';

const payloadSchema = z.object({ storageRefs: z.array(z.string()) });

export interface MediaContext extends DatabaseContext {
  mediaStorage: MediaStorage;
}

export async function deleteMediaObjects(
  mediaStorage: MediaStorage,
  storageRefs: string[]
): Promise<void> {
  for (const storageRef of storageRefs) {
    await mediaStorage.deleteObject(getStorageKey(storageRef, 'full'));
    await mediaStorage.deleteObject(getStorageKey(storageRef, 'thumbnail'));
  }
}

export const DELETE_MEDIA_OBJECTS_JOB: Job = {
  name: 'deleteMediaObjects',
  run: ({ mediaStorage }, payload) =>
    deleteMediaObjects(mediaStorage, payloadSchema.parse(payload).storageRefs),
};

/** Call it in the transaction that deletes the rows. A job is retried if the media store fails. */
export async function enqueueMediaObjectDeletion(db: Knex, storageRefs: string[]): Promise<void> {
  for (const batch of chunk(storageRefs, STORAGE_REFS_PER_JOB)) {
    await enqueueJob(db, DELETE_MEDIA_OBJECTS_JOB.name, { storageRefs: batch });
  }
}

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

export async function purgeUnattachedMedia(context: DatabaseContext): Promise<void> {
  await markUnattachedMedia(context);
  await runInTransaction(context, async ({ db, clock }) => {
    const rows = await queryRows<{ storageRef: string }>(
      db,
      `delete from media where unattached_since < :cutoff and not ${IS_ATTACHED}
       returning storage_ref`,
      { cutoff: subHours(clock.getCurrentTime(), UNATTACHED_RETENTION_HOURS) }
    );
    const storageRefs = rows.map(row => row.storageRef);
    await enqueueMediaObjectDeletion(db, storageRefs);
  });
}
