import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '../../hooks/layout';
import type { ForegroundColor } from '../../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ForegroundColor;
  size?: number;
}

// Memoized, because each icon is a tree of about ten SVG components.
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'muted',
  size = 20,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
