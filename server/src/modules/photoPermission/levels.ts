import type { Knex } from 'knex';

import { UNTAGGED_PUBLICATION_FILTER } from './photoTags';
import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';

/**
 * Orders level changes and publications until the transaction ends. Without it, a withdrawal and a
 * concurrent post would each miss the other's rows, and the photos would escape review.
 */
export async function lockPhotoPermissions(db: Knex, mode: 'shared' | 'exclusive'): Promise<void> {
  const lockFunction = mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock';
  await queryRows(db, `select ${lockFunction}(hashtext('photo_permissions'))`, {});
}

/**
 * Derives `users.photo_permission` for `childIds`, or for all children when it is null, and opens
 * a review for each child who loses `group`. Call it in every transaction that changes an answer,
 * a guardian link or a protected identity. A child who has left keeps their last level.
 */
export async function refreshPhotoPermissions(
  { db, clock }: DatabaseContext,
  childIds: string[] | null
): Promise<void> {
  await lockPhotoPermissions(db, 'exclusive');
  await queryRows(
    db,
    `with children as (
       select user_id as id, bool_or(ends_at is null or ends_at > :now) as is_enrolled
       from memberships
       where role = 'child' and ${childIds ? 'user_id = any(:childIds)' : 'true'}
       group by user_id
     ), levels as (
       select users.id, users.photo_permission as old_level,
         users.photo_permission_changed_at as old_level_since,
         least(
           case when users.is_protected then 'ownLog'::photo_permission_level end,
           case when not children.is_enrolled then users.photo_permission else (
             select coalesce(min(coalesce(answer.level, 'ownLog')), 'ownLog')
             from guardian_links link
             left join photo_permission_answers answer
               on answer.child_id = users.id and answer.guardian_user_id = link.guardian_user_id
             where link.child_user_id = users.id and link.blocked_at is null
               and link.is_in_roster and (link.ends_at is null or link.ends_at > :now))
           end) as new_level
       from children join users on users.id = children.id
     ), changes as (
       update users set photo_permission = levels.new_level, photo_permission_changed_at = :now
       from levels where users.id = levels.id and levels.new_level <> levels.old_level
       returning levels.id, levels.old_level, levels.old_level_since
     )
     insert into photo_reviews (media_id, child_id, group_id)
     select publication.media_id, changes.id, publication.group_id
     from changes
     join memberships on memberships.user_id = changes.id
     join photo_publications publication on publication.group_id = memberships.group_id
       and coalesce(publication.renewed_at, publication.published_at)
         >= greatest(changes.old_level_since, memberships.starts_at)
       and (memberships.ends_at is null or publication.published_at < memberships.ends_at)
     where changes.old_level = 'group'
       and ${UNTAGGED_PUBLICATION_FILTER}
     on conflict do nothing`,
    { childIds, now: clock.getCurrentTime() }
  );
}
