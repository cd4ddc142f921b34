import type { NotificationType } from '../notifications/notificationType';

export const ASSESSMENT_NOTIFICATIONS: NotificationType[] = [];
