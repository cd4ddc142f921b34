import type { NotificationType } from '../notifications/notificationType';

export const ASSIGNMENT_NOTIFICATIONS: NotificationType[] = [];
