import { useColorScheme, useWindowDimensions } from 'react-native';

import { useSettings } from './runtime';
import { COLORS, TABLET_MIN_WIDTH, type ThemeColors } from '../theme/tokens';

const SMALL_PHONE_MAX_WIDTH = 359;

export function useIsSmallPhone(): boolean {
  return useWindowDimensions().width <= SMALL_PHONE_MAX_WIDTH;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}

export function useThemeName(): 'light' | 'dark' {
  const preference = useSettings(state => state.theme);
  const systemScheme = useColorScheme();
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

/** For props that take a colour value. Styles use Tailwind classes. */
export function useThemeColors(): ThemeColors {
  return COLORS[useThemeName()];
}
