import type { NotificationType } from '../notifications/notificationType';

export const LEARNING_LOG_NOTIFICATIONS: NotificationType[] = [];
