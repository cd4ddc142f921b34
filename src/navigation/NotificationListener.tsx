import { useNotificationRouting } from './useNotificationRouting';
import { useLiveUpdates } from '../hooks/liveUpdates';
import { usePushRegistration } from '../hooks/notifications';

/** Mounted inside a ready navigator. Child mode has none, so no notification can leave it. */
export function NotificationListener(): null {
  useLiveUpdates();
  usePushRegistration();
  useNotificationRouting();
  return null;
}
