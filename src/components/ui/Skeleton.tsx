import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';

export type SkeletonShape = 'rows' | 'photoCards';

export function Skeleton({ shape = 'rows' }: { shape?: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: shape === 'rows' ? 4 : 2 }, (_, index) => (
        <Card key={index} className="gap-3 p-3.5">
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-full bg-background" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded bg-border" />
              <View className="h-3 w-2/5 rounded bg-background" />
            </View>
          </View>
          {shape === 'photoCards' && <View className="h-48 rounded-control bg-background" />}
        </Card>
      ))}
    </View>
  );
}
