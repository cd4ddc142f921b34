import type { RequestContext } from '../../context';
import { queryRows } from '../../db/query';
import { hashSha256 } from '../../hashing';
import { ConflictError } from '../../http/errors';

/**
 * Reserves a client-generated id. Returns false when the same user has already created the record,
 * in which case the caller returns it and repeats no side effect.
 */
export async function claimRecordId(
  { db, principal }: RequestContext,
  type: string,
  id: string
): Promise<boolean> {
  const record = { id, type, creatorId: principal.userId };
  const insertedRows = await queryRows(
    db,
    `insert into records (id, type, creator_id) values (:id, :type, :creatorId)
     on conflict do nothing returning id`,
    record
  );
  if (insertedRows.length > 0) return true;
  if (await db('records').where(record).first()) return false;
  throw new ConflictError('id_conflict', `id (${id}) is already in use`);
}

/**
 * Checks a PATCH against the locked record. Returns false when this exact request has already been
 * applied. When it returns true, the caller applies the update and increments `version`.
 */
export async function claimRecordVersion(
  { db, principal }: RequestContext,
  record: { id: string; version: number },
  update: { version: number },
  { appliesToAnyVersion = false } = {}
): Promise<boolean> {
  const recordUpdate = {
    recordId: record.id,
    requestHash: hashSha256(JSON.stringify([principal.userId, update])),
  };
  if (update.version !== record.version) {
    if (await db('recordUpdates').where(recordUpdate).first()) return false;
    if (!appliesToAnyVersion) {
      throw new ConflictError(
        'version_conflict',
        `version (${update.version}) differs from the current version (${record.version})`
      );
    }
  }
  await db('recordUpdates').insert({ ...recordUpdate, baseVersion: record.version });
  return true;
}
