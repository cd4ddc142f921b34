import type { NotificationCategory } from '@kvist/contract/notifications';
import { uniq } from 'es-toolkit';

import type { Dependencies } from '../../context';

/** Tells the users' open apps to refetch `resource`. Call it after the transaction has committed. */
export function emitChange(
  { changeEvents }: Dependencies,
  resource: NotificationCategory,
  userIds: string[]
): void {
  // socket.io treats an empty list of rooms as every socket.
  if (userIds.length > 0) changeEvents.emit('change', { resource, userIds: uniq(userIds) });
}
