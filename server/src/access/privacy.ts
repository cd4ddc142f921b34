import type { Knex } from 'knex';

import { buildGuardianPhotoFilter } from './media';
import type { PermissionTable } from './permissions';
import type { DatabaseContext } from '../context';
import { buildSql, queryRows } from '../db/query';

export const PRIVACY_PERMISSIONS = {
  downloadLog: ['parent'],
} satisfies PermissionTable;

/** An operator's export spans schools and covers people who have left, so it has no principal. */
export interface ExportScope {
  personId: string;
  /** Who receives the export: the person, or one of their guardians. */
  readerId: string;
  /** The reader and the children whom they are a guardian of now. */
  familyIds: string[];
}

/** Returns undefined when the reader is neither the person nor their present guardian. */
export async function findExportScope(
  { db, clock }: DatabaseContext,
  personId: string,
  readerId: string
): Promise<ExportScope | undefined> {
  const links = await queryRows<{ childUserId: string }>(
    db,
    'select child_user_id from active_guardian_links(:now) where guardian_user_id = :readerId',
    { readerId, now: clock.getCurrentTime() }
  );
  const familyIds = [readerId, ...links.map(link => link.childUserId)];
  return familyIds.includes(personId) ? { personId, readerId, familyIds } : undefined;
}

const IS_AUTHOR_VISIBLE = '(not author.is_protected or author.id = any(:familyIds))';

/**
 * Each filter matches the rows that are about the person, or that they wrote as a family member,
 * and that the reader may see. What a person wrote as staff is about other families. `author` is
 * the row's author in `users`.
 */
const EXPORT_FILTERS = {
  identityFilter: IS_AUTHOR_VISIBLE,
  guardianLinkFilter: `guardian_user_id = :readerId
    and :personId in (guardian_user_id, child_user_id)`,
  photoAnswerFilter: 'guardian_user_id = :readerId and :personId in (guardian_user_id, child_id)',
  logEntryFilter: `
    (author_kind <> 'staff' and author_id = :readerId and not is_awaiting_approval
      and :personId in (author_id, owner_user_id))
    or (owner_user_id = :personId and status = 'published' and deleted_at is null
      and not is_awaiting_approval and (author_kind <> 'guardian' or ${IS_AUTHOR_VISIBLE}))`,
  ownCommentFilter: 'author_id = :personId and author_id = :readerId and not is_author_staff',
  ownUploadFilter: `owner_id = :personId and owner_id = :readerId
    and owner_role in ('parent', 'student')`,
  ownAccountFilter: 'user_id = :personId and user_id = :readerId',
  threadFilter: `exists (select from thread_participants
    where thread_id = threads.id and user_id = :readerId
      and :personId = any(array[user_id, threads.child_id] || threads.sibling_ids))`,
  messageFilter: `(sender_id = :readerId and not is_from_staff)
    or (threads.child_id = any(:familyIds) and (is_from_staff or ${IS_AUTHOR_VISIBLE}))`,
  noticeFilter: `(child_id = :personId and kind = 'absence')
    or (author_id = :readerId and :personId in (author_id, child_id) and child_id in (
      select child_user_id from guardian_links where guardian_user_id = :readerId))`,
  talkAnswerFilter: `(answer.author_id = :readerId and :personId in (answer.author_id, student_id))
    or (answer.author_id = :personId and answer.author_kind = 'student')`,
  bookingFilter: 'guardian_id = :readerId and :personId in (guardian_id, student_id)',
  talkSummaryFilter: 'held_at is not null',
  versionFilter: 'submission_versions.submitted_at is not null or student_id = :readerId',
  auditEventFilter: `(actor_user_id = :personId and actor_user_id = :readerId)
    or (target_id = :personId
      and (actor_user_id is null or actor_role in ('preschoolTeacher', 'teacher', 'admin')))`,
};

export function buildExportFilters(db: Knex, scope: ExportScope): Record<string, Knex.Raw> {
  const filters = Object.entries(EXPORT_FILTERS).map(([name, sql]) => [
    name,
    buildSql(db, `(${sql})`, { ...scope }),
  ]);
  return {
    ...Object.fromEntries(filters),
    photoFilter: buildGuardianPhotoFilter(db, scope.familyIds),
  };
}

/** Matches the rows of `table` that were published to `groupIds` while the person was a child there. */
export function getPublishedToPersonFilter(table: string, groupIds: string): string {
  return `(${table}.deleted_at is null and ${table}.published_at <= :now and exists (
    select from active_child_memberships(${table}.published_at) member
    where member.user_id = :personId and member.group_id = any(${groupIds})))`;
}
