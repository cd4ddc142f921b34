import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View className="min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-badge px-1">
      <AppText variant="captionStrong" color="white" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}
