import type { ComponentType } from 'react';

import type { ScreenDefinitions } from './screenDefinition';
import type { ScreenName } from '../types/navigation';
import { ADMIN_SCREENS } from './screens/admin';
import { BLOG_SCREENS } from './screens/blog';
import { CORE_SCREENS } from './screens/core';

export const SCREENS: ScreenDefinitions = {
  ...ADMIN_SCREENS,
  ...BLOG_SCREENS,
  ...CORE_SCREENS,
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

/** `ScreenDefinitions` has already checked each component against its own params. */
export function getScreenComponent(name: ScreenName): ComponentType {
  return SCREENS[name].component as ComponentType;
}
