import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';

export function AnswerText({ author, text }: { author: string; text: string }): ReactElement {
  return (
    <View className="gap-0.5 rounded-control bg-background px-3 py-2.5">
      <AppText variant="captionStrong" color="muted">
        {author}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}
