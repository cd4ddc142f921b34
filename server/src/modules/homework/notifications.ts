import type { NotificationType } from '../notifications/notificationType';

export const HOMEWORK_NOTIFICATIONS: NotificationType[] = [];
