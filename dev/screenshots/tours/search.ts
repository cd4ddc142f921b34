import { fillField, openTab, signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

const QUERIES = { results: 'snö', people: 'berg', empty: 'dinosaurie' };

export const TOURS: Record<string, Tour> = {
  async searchAsStaff(page, capture) {
    await signIn(page, 'sara.lind');
    await openTab(page, 'Meddelanden');
    await capture('search-button');
    await tapControl(page, 'Sök');
    await capture('search-intro');
    for (const [name, query] of Object.entries(QUERIES)) {
      const response = page.waitForResponse(/\/search\?/);
      await fillField(page, 'Sök i Kvist', query);
      await response;
      await capture(`search-${name}`);
    }
    await fillField(page, 'Sök i Kvist', 'torn');
    await tapControl(page, /som inte rasade/);
    await capture('search-detail');
  },
};
