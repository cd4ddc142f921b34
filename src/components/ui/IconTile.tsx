import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactElement {
  const isLarge = size === 'large';
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'h-24 w-24 rounded-[28px]' : 'h-11 w-11 rounded-control',
        TINT_CLASSES[tone]
      )}
    >
      <Icon icon={icon} color={tone} size={isLarge ? 42 : 21} />
    </View>
  );
}
