import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const NOTIFICATION_SCREENS = {
  NotificationSettings: { component: NotificationSettingsScreen },
} satisfies Partial<ScreenDefinitions>;
