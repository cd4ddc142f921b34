import type { Theme } from '@react-navigation/native';

import { useThemeColors, useThemeName } from '../hooks/layout';
import { FONTS } from '../theme/tokens';

export function useNavigationTheme(): Theme {
  const { primary, background, surface, text, border, badge } = useThemeColors();
  return {
    dark: useThemeName() === 'dark',
    colors: { primary, background, card: surface, text, border, notification: badge },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
