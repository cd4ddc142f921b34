import { deviceSchema, notificationSettingsSchema } from '@kvist/contract/notifications';

import { saveDevice } from './devices';
import { getNotificationSettings, saveNotificationSettings } from './settings';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerNotificationRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    { method: 'put', path: '/devices', permission: 'signedIn', schemas: { body: deviceSchema } },
    (context, { body }) => saveDevice(context, body)
  );

  registerRoute(
    router,
    {
      method: 'get',
      path: '/notification-settings',
      permission: 'signedIn',
      schemas: { response: notificationSettingsSchema },
    },
    context => getNotificationSettings(context, context.session.userId)
  );

  registerRoute(
    router,
    {
      method: 'put',
      path: '/notification-settings',
      permission: 'signedIn',
      schemas: { body: notificationSettingsSchema, response: notificationSettingsSchema },
    },
    (context, { body }) => saveNotificationSettings(context, body)
  );
}
