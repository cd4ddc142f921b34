import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useThemeColors } from '../../hooks/layout';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const colors = useThemeColors();
  // react-native-web has a separate prop for the thumb of a switch that is on.
  const thumbColors = { thumbColor: colors.white, activeThumbColor: colors.white };
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors['input-border'], true: colors.primary }}
      hitSlop={8}
      {...thumbColors}
    />
  );
}
