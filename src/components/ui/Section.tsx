import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2.5 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <AppText role="heading" variant="heading" className="shrink">
          {title}
        </AppText>
        {action && <Button variant="text" size="small" className="-my-2.5" {...action} />}
      </View>
      {children}
    </View>
  );
}
