import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { COLORS, FONTS, type ThemeColors } from './src/theme/tokens';

function toCssVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--color-${name}`, hex]));
}

export default {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(COLORS.light).map(name => [name, `var(--color-${name})`])
      ),
      fontFamily: {
        inter: FONTS.regular,
        'inter-medium': FONTS.medium,
        'inter-semibold': FONTS.semibold,
        'inter-bold': FONTS.bold,
      },
      borderRadius: { control: '12px', card: '14px', sheet: '20px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({ ':root': toCssVariables(COLORS.light), '.dark:root': toCssVariables(COLORS.dark) })
    ),
  ],
} satisfies Config;
