import type { Locale } from '@kvist/contract/auth';
import type { NotificationCategory } from '@kvist/contract/notifications';

import type { Recipient } from '../../access/recipients';
import type { Dependencies } from '../../context';

export interface NotificationAudience {
  schoolId: string;
  /** A tap opens the screen whose `notificationKinds` has `kind`, with `id` as its `selectedId`. */
  target: { kind: string; id: string };
  /** May repeat a user, who is then notified once. */
  recipients: Recipient[];
}

export interface NotificationType {
  name: string;
  category: NotificationCategory;
  /** Fixed text: Apple and Google can read it, so it never holds a name or any content. */
  titles: Record<Locale, string>;
  /** True when the service calls `emitChange` itself, so that the job queue cannot delay it. */
  isPushOnly?: boolean;
  /** Runs at delivery. Returns undefined when the record is deleted or no longer warrants it. */
  findAudience(
    dependencies: Dependencies,
    recordId: string
  ): Promise<NotificationAudience | undefined>;
}
