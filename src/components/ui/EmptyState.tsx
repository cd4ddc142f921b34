import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { Tone } from '../../theme/tokens';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-12">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="title" className="mt-2 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="max-w-[340px] text-center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} className="mt-2" />}
    </View>
  );
}
