const LIGHT_COLORS = {
  background: '#F0F1F5',
  surface: '#FFFFFF',
  text: '#1F242E',
  muted: '#5C6370',
  border: '#DCDFE5',
  'input-border': '#848C9B',
  primary: '#1A5EE6',
  secondary: '#08708A',
  accent: '#5B43CF',
  success: '#14733F',
  warning: '#8F5200',
  danger: '#BE2530',
  'primary-tint': '#E7EFFE',
  'secondary-tint': '#DFF6FB',
  'accent-tint': '#EEEAFD',
  'success-tint': '#E1F5E9',
  'warning-tint': '#FFF2D6',
  'danger-tint': '#FDE8E9',
  badge: '#D02A37',
  white: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;

export const COLORS: Record<'light' | 'dark', ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#1A202C',
    surface: '#262F40',
    text: '#F1F2F4',
    muted: '#A9B1C0',
    border: '#364055',
    'input-border': '#7C869A',
    primary: '#8DB2FF',
    secondary: '#6FD8EE',
    accent: '#BDB0FF',
    success: '#7BDCA3',
    warning: '#FFCB70',
    danger: '#FF9DA3',
    'primary-tint': '#283B63',
    'secondary-tint': '#1B3F4D',
    'accent-tint': '#37335F',
    'success-tint': '#1E4234',
    'warning-tint': '#4A3A1C',
    'danger-tint': '#522B33',
  },
};

export const ACTION_GRADIENT = ['#0A78C2', '#1A5EE6', '#5059DE'] as const;

/** One family per weight and style: the platforms do not synthesize them for a bundled font. */
export const FONTS = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  boldItalic: 'Inter_700Bold_Italic',
};

export const TABLET_MIN_WIDTH = 768;

/** A colour that has a tinted background. */
export type Tone = 'primary' | 'secondary' | 'accent' | 'success' | 'warning' | 'danger' | 'muted';
export type ForegroundColor = Tone | 'text' | 'white';

// Tailwind finds class names by scanning the source, so each one is spelled out.
export const TEXT_COLOR_CLASSES: Record<ForegroundColor, string> = {
  text: 'text-text',
  white: 'text-white',
  muted: 'text-muted',
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export const TINT_CLASSES: Record<Tone, string> = {
  muted: 'bg-background',
  primary: 'bg-primary-tint',
  secondary: 'bg-secondary-tint',
  accent: 'bg-accent-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};
