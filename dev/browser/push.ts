import './push.css';

import type { PushData } from '@kvist/contract/notifications';

import type { PushService } from '../../src/services/device/push';
import { createFakePushService } from '../fakes/pushService';

const BANNER_DURATION_MS = 15_000;

/** Adds `fireTestNotification(title?, data?)` to the browser's console. */
export function createBrowserPush(): PushService {
  const push = createFakePushService();

  function fireTestNotification(title: string = 'Testnotis', data?: PushData): void {
    const banner = document.createElement('button');
    banner.className = 'push-banner';
    banner.textContent = `Kvist: ${title}`;
    banner.addEventListener('click', () => {
      banner.remove();
      if (data) push.tapPush(data);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    push.receivePush();
  }

  Object.assign(window, { fireTestNotification });
  return push;
}
