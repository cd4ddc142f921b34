export type NotificationScreenParams = {
  NotificationSettings: undefined;
};
