import type { NotificationType } from '../notifications/notificationType';

export const MESSAGE_NOTIFICATIONS: NotificationType[] = [];
