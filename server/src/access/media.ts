import { isStaffRole, type Role } from '@kvist/contract/roles';
import { difference } from 'es-toolkit';
import type { Knex } from 'knex';

import type { Principal, RequestContext } from '../context';
import { getRecordAccess } from './recordTypes';
import { buildSql, queryRows } from '../db/query';
import { NotFoundError } from '../http/errors';

/**
 * Matches the rows of `media` that the family of `ownChildIds` may see: every tagged child is
 * their own or has `group`, and no review for another child is pending. With an empty list it
 * matches the photos that every family may see.
 */
export function buildGuardianPhotoFilter(db: Knex, ownChildIds: string[]): Knex.Raw {
  return buildSql(
    db,
    `(not exists (
        select from photo_tags
        where photo_tags.media_id = media.id and not exists (
          select from users child
          where child.id = photo_tags.child_id and (child.photo_permission = 'group'
            or (child.photo_permission = 'ownLog' and child.id = any(:ownChildIds)))))
      and not exists (
        select from photo_reviews
        where photo_reviews.media_id = media.id and photo_reviews.child_id <> all(:ownChildIds)))`,
    { ownChildIds }
  );
}

export function buildPhotoFilter({ db, principal }: RequestContext): Knex.Raw {
  if (isStaffRole(principal.role)) return buildSql(db, 'true');
  return buildGuardianPhotoFilter(db, principal.childIds);
}

interface MediaOwner {
  schoolId: string;
  ownerId: string;
  ownerRole: Role;
  ownerAdultRole: Role | null;
}

/**
 * The columns of `media` that identify an uploader. What a teacher uploaded is not theirs when they
 * act as a guardian, and what a child uploaded on a staff device is not theirs at home.
 */
export function getMediaOwner({ schoolId, userId, role, adultRole }: Principal): MediaOwner {
  return { schoolId, ownerId: userId, ownerRole: role, ownerAdultRole: adultRole };
}

function listUploadedMediaIds({ db, principal }: RequestContext, ids: string[]): Promise<string[]> {
  return db('media').whereIn('id', ids).where(getMediaOwner(principal)).pluck('id');
}

async function listMediaIdsOnReadableRecords(
  context: RequestContext,
  ids: string[]
): Promise<string[]> {
  const links = await queryRows<{ type: string; recordIds: string[] }>(
    context.db,
    `select records.type, array_agg(records.id) as record_ids
     from attachments join records on records.id = attachments.record_id
     where attachments.media_id = any(:ids) group by records.type`,
    { ids }
  );
  const readableIds: string[] = [];
  for (const { type, recordIds } of links) {
    const { table, buildReadFilter } = getRecordAccess(type);
    const rows = await queryRows<{ id: string }>(
      context.db,
      `select media.id from ${table}
       join attachments on attachments.record_id = ${table}.id
       join media on media.id = attachments.media_id
       where ${table}.id = any(:recordIds) and media.id = any(:ids)
         and :readFilter and :photoFilter`,
      {
        ids,
        recordIds,
        readFilter: buildReadFilter(context),
        photoFilter: buildPhotoFilter(context),
      }
    );
    readableIds.push(...rows.map(row => row.id));
  }
  return readableIds;
}

function rejectMediaIds(ids: string[]): void {
  if (ids.length > 0) throw new NotFoundError('mediaId', ids[0]);
}

/** Media is readable by its uploader and by whoever can read a record that it is attached to. */
export async function requireReadableMedia(context: RequestContext, ids: string[]): Promise<void> {
  const otherIds = difference(ids, await listUploadedMediaIds(context, ids));
  if (otherIds.length === 0) return;
  rejectMediaIds(difference(otherIds, await listMediaIdsOnReadableRecords(context, otherIds)));
}

/** Only its uploader, or staff who can read it, may attach media to a record. */
export async function requireAttachableMedia(
  context: RequestContext,
  ids: string[]
): Promise<void> {
  if (ids.length === 0) return;
  if (isStaffRole(context.principal.role)) return requireReadableMedia(context, ids);
  rejectMediaIds(difference(ids, await listUploadedMediaIds(context, ids)));
}

/**
 * Staff tag the children who are or have been in their groups: a photo can be older than a move,
 * and refusing the tag would publish it unrestricted.
 */
export async function listTaggableChildIds({ db, principal }: RequestContext): Promise<string[]> {
  if (!isStaffRole(principal.role)) return [];
  return db('memberships')
    .whereIn('groupId', principal.groupIds)
    .whereIn('role', ['child', 'student'])
    .pluck('user_id');
}

/**
 * Matches the pairs of `group_id` and `child_id` whose photos the principal reviews. The photos of a
 * group that has no staff would stay hidden, so the child's present staff review those.
 */
export function buildPhotoReviewFilter({ db, clock, principal }: RequestContext): Knex.Raw {
  const { schoolId, groupIds, childIds } = principal;
  return buildSql(
    db,
    `(group_id = any(:groupIds) or (child_id = any(:childIds) and group_id = any(array(
        select id from groups where school_id = :schoolId and (
          select true from active_memberships(:now) staff
          where staff.group_id = groups.id and staff.role = 'preschoolTeacher' limit 1) is null))))`,
    { schoolId, groupIds, childIds, now: clock.getCurrentTime() }
  );
}
