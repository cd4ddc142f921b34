import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '../../hooks/layout';
import type { ForegroundColor } from '../../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ForegroundColor;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'muted', size = 20 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
