import type { NotificationType } from '../notifications/notificationType';

export const ATTENDANCE_NOTIFICATIONS: NotificationType[] = [];
