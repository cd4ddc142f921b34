import type { Page, Route } from '@playwright/test';

import { openTab, signIn, tapControl } from '../../automation/actions';
import type { Tour } from '../tour';

// Opens each role's lists while they load, fail, are empty or have no network.

interface RoleScreens {
  username: string;
  schoolName?: string;
  tabs: string[];
  shortcuts: string[];
}

const ROLE_SCREENS: RoleScreens[] = [
  {
    username: 'sara.lind',
    tabs: ['Blogg', 'Lärlogg', 'Planering', 'Meddelanden'],
    shortcuts: ['Veckobrev', 'Samtal', 'Fototillstånd', 'Gruppen'],
  },
  { username: 'johan.eriksson', tabs: ['Uppgifter', 'Elever'], shortcuts: ['Matriser'] },
  { username: 'hugo.berg', tabs: ['Uppgifter', 'Lärlogg'], shortcuts: [] },
  {
    username: 'maria.berg',
    schoolName: 'Björkskolan',
    tabs: ['Läxor', 'Kunskaper'],
    shortcuts: ['Frånvaro', 'Samtal'],
  },
  { username: 'lena.astrom', schoolName: 'Björkskolan', tabs: ['Personer', 'Logg'], shortcuts: [] },
];

function interceptReads(page: Page, handleRoute: (route: Route) => unknown): Promise<unknown> {
  return page.route('**', route =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback()
  );
}

async function removeItems(route: Route): Promise<void> {
  const response = await route.fetch();
  const entries = Object.entries(await response.json().catch(() => ({})));
  const json = Object.fromEntries(
    entries.map(([key, value]) => [key, Array.isArray(value) ? [] : value])
  );
  await route.fulfill({ response, json: { ...json, nextCursor: null } });
}

const STATE_SETTERS: Record<string, (page: Page) => Promise<unknown>> = {
  loading: page => interceptReads(page, () => undefined),
  error: page => interceptReads(page, route => route.abort()),
  empty: page => interceptReads(page, removeItems),
  offline: page => page.context().setOffline(true),
};

// Longer than the retry of a failed query.
const ERROR_DELAY_MS = 1200;

function createTour(
  stateName: string,
  { username, schoolName, tabs, shortcuts }: RoleScreens
): Tour {
  return async (page, capture) => {
    async function captureState(label: string): Promise<void> {
      if (stateName === 'error') await page.waitForTimeout(ERROR_DELAY_MS);
      await capture(`state-${stateName}-${username}-${label}`);
    }

    await signIn(page, username, schoolName);
    await page.waitForLoadState('networkidle');
    await STATE_SETTERS[stateName](page);
    for (const label of shortcuts) {
      await tapControl(page, label);
      await captureState(label);
      await tapControl(page, 'Tillbaka');
    }
    for (const label of tabs) {
      await openTab(page, label);
      await captureState(label);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  };
}

export const TOURS: Record<string, Tour> = Object.fromEntries(
  Object.keys(STATE_SETTERS).flatMap(stateName =>
    ROLE_SCREENS.map(screens => [
      `${stateName}-${screens.username}`,
      createTour(stateName, screens),
    ])
  )
);
