import type { NotificationType } from '../notifications/notificationType';

export const WEEKLY_LETTER_NOTIFICATIONS: NotificationType[] = [];
