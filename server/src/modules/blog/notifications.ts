import type { NotificationType } from '../notifications/notificationType';

export const BLOG_NOTIFICATIONS: NotificationType[] = [];
