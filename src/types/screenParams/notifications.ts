export type NotificationScreenParams = Record<never, never>;
