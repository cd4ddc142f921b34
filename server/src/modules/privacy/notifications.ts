import type { NotificationType } from '../notifications/notificationType';

export const PRIVACY_NOTIFICATIONS: NotificationType[] = [];
