import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A status or category. For something that can be tapped, use `Chip`. */
export function Tag({ label, tone = 'muted', icon }: TagProps): ReactElement {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-lg px-2 py-1',
        TINT_CLASSES[tone]
      )}
    >
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <AppText variant="captionStrong" color={tone} numberOfLines={1} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
