import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';

interface NoticeProps {
  message: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Buttons, shown under the message. */
  children?: ReactNode;
}

export function Notice({ message, icon, tone = 'warning', children }: NoticeProps): ReactElement {
  return (
    <View className={clsx('gap-2 rounded-control px-3 py-2.5', TINT_CLASSES[tone])}>
      <View className="flex-row gap-2">
        <Icon icon={icon} color={tone} />
        <AppText
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="small"
          color={tone}
          className="flex-1"
        >
          {message}
        </AppText>
      </View>
      {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
    </View>
  );
}
