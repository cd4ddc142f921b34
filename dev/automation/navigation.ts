import type { Page } from '@playwright/test';

import type { ScreenRoute } from '../../src/types/navigation';

interface Navigation {
  getState(): { routeNames: string[] };
  getParent(): Navigation;
  reset(state: object): void;
}

interface Fiber {
  return: Fiber;
  memoizedProps: { navigation?: Navigation } | null;
}

/** Replaces the navigation state, which reaches a screen without the records that lead to it. */
export function resetToRoute(page: Page, route: ScreenRoute): Promise<void> {
  return page
    .locator('[role=tablist]')
    .first()
    .evaluate((tabBar, targetRoute) => {
      let fiber: Fiber = Object.entries(tabBar).find(([key]) =>
        key.startsWith('__reactFiber')
      )?.[1];
      while (!fiber.memoizedProps?.navigation) {
        fiber = fiber.return;
      }
      const { navigation } = fiber.memoizedProps;
      navigation.getParent().reset({
        routes: navigation.getState().routeNames.includes(targetRoute.name)
          ? [{ name: 'Tabs', state: { routes: [targetRoute] } }]
          : [{ name: 'Tabs' }, targetRoute],
      });
    }, route);
}
