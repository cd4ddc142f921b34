import type { NotificationType } from '../notifications/notificationType';

export const DEVELOPMENT_TALK_NOTIFICATIONS: NotificationType[] = [];
