import type { Page, Route } from '@playwright/test';

import { signIn } from '../../automation/actions';
import { resetToRoute } from '../../automation/navigation';
import { ROLE_ROUTES, type RoleRoutes } from '../stateRoutes';
import type { Tour } from '../tour';

// Opens each screen while it loads, fails, has nothing to show or has no network.

function interceptReads(page: Page, handleRoute: (route: Route) => unknown): Promise<unknown> {
  return page.route('**', route =>
    route.request().resourceType() === 'xhr' ? handleRoute(route) : route.fallback()
  );
}

const SCOPE_PATHS = ['/me', '/groups', '/children'];

async function removeItems(route: Route): Promise<void> {
  if (SCOPE_PATHS.includes(new URL(route.request().url()).pathname)) return route.fallback();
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

function createTour(stateName: string, { username, schoolName, routes }: RoleRoutes): Tour {
  return async (page, capture) => {
    await signIn(page, username, schoolName);
    await page.waitForLoadState('networkidle');
    await STATE_SETTERS[stateName](page);
    for (const [index, route] of routes.entries()) {
      await resetToRoute(page, route);
      if (stateName === 'error') await page.waitForTimeout(ERROR_DELAY_MS);
      await capture(`state-${stateName}-${username}-${route.name}-${index}`);
    }
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  };
}

export const TOURS: Record<string, Tour> = Object.fromEntries(
  Object.keys(STATE_SETTERS).flatMap(stateName =>
    ROLE_ROUTES.map(roleRoutes => [
      `${stateName}-${roleRoutes.username}`,
      createTour(stateName, roleRoutes),
    ])
  )
);
