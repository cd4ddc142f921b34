import { ConflictError } from '../../http/errors';

/** Moving a published record would show its photos, comments or submissions to other families. */
export function requireUnchangedGroup(
  row: { id: string; groupId: string },
  { groupId = row.groupId }: { groupId?: string }
): void {
  if (groupId === row.groupId) return;
  throw new ConflictError('group_fixed', `id (${row.id}) is published, so groupId cannot change`);
}
