import { clsx } from 'clsx';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';
import { getInitials } from '../../utils/names';

const TONES: Tone[] = ['accent', 'secondary', 'success', 'warning', 'primary'];
const SIZES = {
  small: { className: 'h-8 w-8', variant: 'captionStrong' },
  medium: { className: 'h-11 w-11', variant: 'label' },
  large: { className: 'h-16 w-16', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

export function Avatar({ name, size = 'medium' }: AvatarProps): ReactElement {
  const tone = TONES[sumBy(Array.from(name), letter => letter.charCodeAt(0)) % TONES.length];
  const { className, variant } = SIZES[size];
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', className, TINT_CLASSES[tone])}
    >
      <AppText variant={variant} color={tone} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}
