import type { LinkedChild } from '@kvist/contract/people';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';

import { signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

export const TOURS: Record<string, Tour> = {
  async downloadLog(page, capture) {
    // The demo roster is a fixed file, so it cannot hold a date that is always near.
    const leavingDate = addDaysToDate(toSchoolDate(new Date()), 22);
    await page.route('**/children', async route => {
      const response = await route.fetch();
      const body: { items: LinkedChild[] } = await response.json();
      const items = body.items.map(child => ({ ...child, leavingDate }));
      await route.fulfill({ response, json: { ...body, items } });
    });
    await signIn(page, 'anders.berg', 'Förskolan Ängen');
    await capture('home-leaving-reminder');
    await tapControl(page, /Spara lärloggen/);
    await capture('log-download');
  },
};
