import type { NotificationType } from '../notifications/notificationType';

export const PLAN_NOTIFICATIONS: NotificationType[] = [];
