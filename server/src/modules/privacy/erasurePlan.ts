import { getPerson, type Person } from './person';
import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';

interface ErasureEffects {
  talkAnswerCount: number;
  /** Photos that stay in other records and become visible to staff only. */
  hiddenPhotoCount: number;
  pendingReviewCount: number;
  isInRoster: boolean;
  /** The next import would recreate the link without its block. */
  hasBlockedLinkInRoster: boolean;
}

export interface ErasurePlan extends ErasureEffects {
  person: Person;
  records: { id: string; type: string }[];
  mediaIds: string[];
}

/** Guardians whose blog comments are hidden only because of the person or a link to the person. */
const EXPOSED_GUARDIAN_IDS = `
  select id from users guardian
  where has_protected_family and not is_protected and not exists (
    select from guardian_links own
    join guardian_links family on family.child_user_id = own.child_user_id
    join users member on member.id in (family.child_user_id, family.guardian_user_id)
    where own.guardian_user_id = guardian.id and member.is_protected
      and :personId not in (member.id, own.child_user_id))`;

/**
 * A cascade from `users` reaches a feature's table but not `records`, where attachments and
 * comments are anchored. Every table whose rows are erased must therefore be listed here.
 */
const ERASED_RECORDS_QUERY = `
  with erased_threads as (
    select id from threads where child_id = :personId and sibling_ids <@ array[child_id]
    union
    select thread_id from thread_participants own
    where user_id = :personId and not exists (
      select from thread_participants where thread_id = own.thread_id and user_id <> :personId)
  ), erased_records as (
    select id from erased_threads
    union select id from messages where thread_id in (select id from erased_threads)
    union select id from messages where sender_id = :personId and not is_from_staff
    union select id from log_entries where owner_user_id = :personId
    union select id from log_entries where author_id = :personId and author_kind <> 'staff'
    union select id from attendance_notices where child_id = :personId
    union select id from attendance_notices
      where author_id = :personId and kind = 'pickup'
        and child_id in (select child_user_id from guardian_links where guardian_user_id = :personId)
    union select id from submissions where student_id = :personId
    union select id from submission_versions
      where submission_id in (select id from submissions where student_id = :personId)
    union select id from assessments where student_id = :personId
    union select id from development_talks where student_id = :personId
  )
  select id, type from records where id in (
    select id from erased_records
    union select id from comments where parent_id in (select id from erased_records)
    union select id from comments where author_id = :personId and not is_author_staff
    union select id from comments
      where parent_type = 'blog' and not is_author_staff and author_id in (${EXPOSED_GUARDIAN_IDS}))
  order by type`;

/** A family member's uploads, and the person's other files that no remaining record uses. */
const ERASED_MEDIA_QUERY = `
  select id from media where owner_id = :personId and owner_role in ('child', 'student', 'parent')
  union
  select media_id from (
    select media_id from attachments where record_id = any(:recordIds)
    union select media_id from photo_tags where child_id = :personId
  ) candidate
  where not exists (
    select from attachments where media_id = candidate.media_id and record_id <> all(:recordIds))`;

const EFFECTS_QUERY = `
  with links as (
    select * from guardian_links
    where is_in_roster and (guardian_user_id = :personId or child_user_id = :personId)
  ), reviews as (
    select distinct media_id from photo_reviews where child_id = :personId
  )
  select
    (select count(*) from development_talk_answers where author_id = :personId) as talk_answer_count,
    (select count(*) from (
       select media_id from photo_tags where child_id = :personId union select media_id from reviews
     ) photo where media_id <> all(:mediaIds)) as hidden_photo_count,
    (select count(*) from reviews) as pending_review_count,
    exists (select from memberships where user_id = :personId and is_in_roster)
      or exists (select from links) as is_in_roster,
    exists (select from links where blocked_at is not null) as has_blocked_link_in_roster`;

/** Lists what `erasePerson` would remove, and changes nothing. */
export async function planErasure(
  context: DatabaseContext,
  rosterId: string
): Promise<ErasurePlan> {
  const { db } = context;
  const person = await getPerson(context, rosterId);
  const personId = person.id;
  const records = await queryRows<ErasurePlan['records'][number]>(db, ERASED_RECORDS_QUERY, {
    personId,
  });
  const recordIds = records.map(record => record.id);
  const media = await queryRows<{ id: string }>(db, ERASED_MEDIA_QUERY, { personId, recordIds });
  const mediaIds = media.map(({ id }) => id);
  const [effects] = await queryRows<ErasureEffects>(db, EFFECTS_QUERY, { personId, mediaIds });
  if (effects.hasBlockedLinkInRoster) {
    throw new Error(
      `id (${rosterId}) has a blocked guardian link that the roster still lists, and the next import would restore it unblocked. Import a roster without the link first.`
    );
  }
  return { ...effects, person, records, mediaIds };
}
