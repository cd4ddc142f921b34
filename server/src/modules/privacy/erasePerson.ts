import type { Knex } from 'knex';

import { planErasure } from './erasurePlan';
import { recordPersonEvent } from './person';
import type { DatabaseContext } from '../../context';
import { queryRows, runInTransaction } from '../../db/query';
import { lockPhotoPermissions, refreshPhotoPermissions } from '../photoPermission/levels';
import {
  deleteMediaObjects,
  enqueueMediaObjectDeletion,
  type MediaContext,
} from '../retention/media';

/** Statements for the references that no foreign key action handles, in order. */
const UNLINK_STATEMENTS = [
  `update blog_posts set child_ids = array_remove(child_ids, :personId)
   where :personId = any(child_ids)
     and school_id = any(array(select school_id from memberships where user_id = :personId))`,
  `update threads set sibling_ids = array_remove(sibling_ids, :personId)
   where sibling_ids <> '{}' and sibling_ids @> array[:personId::uuid]`,
  // The threads that remain are those of broadcasts that also concern a sibling.
  `update threads set child_id = sibling_ids[1], sibling_ids = array_remove(sibling_ids, sibling_ids[1]),
     group_id = coalesce((
       select membership.group_id from memberships membership
       join broadcasts on membership.group_id = any(broadcasts.group_ids)
       where broadcasts.id = threads.broadcast_id and membership.user_id = threads.sibling_ids[1]
       order by membership.ends_at desc limit 1), group_id)
   where child_id = :personId`,
  // A tag without a child hides the photo from every family.
  `with reviews as (delete from photo_reviews where child_id = :personId returning media_id)
   insert into photo_tags (media_id) select distinct media_id from reviews`,
  // Two cascades on one row would pass it twice to the search trigger, whose upsert then fails.
  'update plans set editor_id = null where editor_id = :personId',
  'delete from development_talk_answers where author_id = :personId',
];

/** graphile-worker's public view has no payload column. A running job is left to finish. */
async function deleteQueuedJobs(db: Knex, ids: string[]): Promise<void> {
  await queryRows(
    db,
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker._private_jobs
       where exists (select from json_each_text(payload) field where field.value = any(:ids))))`,
    { ids }
  );
}

/** Returns the storage references of the deleted media. */
async function deletePersonRows(transaction: DatabaseContext, rosterId: string): Promise<string[]> {
  const { db } = transaction;
  await lockPhotoPermissions(db, 'exclusive');
  // The row lock makes a concurrent insert that refers to the person wait, and then fail.
  await db('users').where({ rosterId }).forUpdate();
  const { person, records, mediaIds } = await planErasure(transaction, rosterId);
  const personId = person.id;
  const recordIds = records.map(record => record.id);
  const childIds = await db('guardianLinks')
    .where({ guardianUserId: personId })
    .pluck('child_user_id');

  await recordPersonEvent(transaction, 'person.delete', personId);
  await deleteQueuedJobs(db, [personId, ...recordIds]);
  await queryRows(db, 'delete from records where id = any(:recordIds)', { recordIds });
  for (const statement of UNLINK_STATEMENTS) await queryRows(db, statement, { personId });
  const media = await queryRows<{ storageRef: string }>(
    db,
    'delete from media where id = any(:mediaIds) returning storage_ref',
    { mediaIds }
  );
  await db('users').where({ id: personId }).delete();
  await refreshPhotoPermissions(transaction, childIds);

  const storageRefs = media.map(({ storageRef }) => storageRef);
  await enqueueMediaObjectDeletion(db, storageRefs);
  return storageRefs;
}

export async function erasePerson(context: MediaContext, rosterId: string): Promise<void> {
  const storageRefs = await runInTransaction(context, transaction =>
    deletePersonRows(transaction, rosterId)
  );
  await deleteMediaObjects(context.mediaStorage, storageRefs).catch((cause: Error) => {
    throw new Error(
      `The rows of id (${rosterId}) are erased, and a queued server job will delete the files. ${cause.message}`,
      { cause }
    );
  });
}
