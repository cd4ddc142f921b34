import type { Page } from '@playwright/test';

import type { ScreenRoute } from '../../src/types/navigation';

interface RootNavigation {
  getState(): { routeNames: string[] };
  reset(state: object): void;
}

interface Fiber {
  return: Fiber;
  memoizedProps: { route?: { name: string }; navigation?: RootNavigation } | null;
}

/** Replaces the navigation state, which reaches a screen without the records that lead to it. */
export function resetToRoute(page: Page, route: ScreenRoute): Promise<void> {
  return page.locator('[role=tablist]').first().evaluate((tabBar, targetRoute) => {
    let fiber: Fiber = Object.entries(tabBar).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (!fiber.memoizedProps?.navigation || fiber.memoizedProps.route?.name !== 'Tabs') {
      fiber = fiber.return;
    }
    const { navigation } = fiber.memoizedProps;
    navigation.reset({
      routes: navigation.getState().routeNames.includes(targetRoute.name)
        ? [{ name: 'Tabs' }, targetRoute]
        : [{ name: 'Tabs', state: { routes: [targetRoute] } }],
    });
  }, route);
}
