import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';

interface TextListCardProps {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  texts: string[];
}

/** A highlighted bullet list. It renders nothing while `texts` is empty. */
export function TextListCard({ title, icon, tone, texts }: TextListCardProps): ReactElement | null {
  if (texts.length === 0) return null;
  return (
    <View className={clsx('gap-2 rounded-card p-4', TINT_CLASSES[tone])}>
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color={tone} />
        <AppText role="heading" variant="strong" color={tone} className="flex-1">
          {title}
        </AppText>
      </View>
      {texts.map((text, index) => (
        <View key={index} className="flex-row gap-2">
          <AppText aria-hidden color={tone} className="min-w-5 text-center">
            •
          </AppText>
          <AppText selectable className="flex-1">
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
