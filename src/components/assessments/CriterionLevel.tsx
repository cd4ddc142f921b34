import type { Criterion } from '@kvist/contract/matrices';
import { clsx } from 'clsx';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Tag } from '../ui/Tag';

interface CriterionLevelProps {
  criterion: Criterion;
  levelIndex: number;
  previousLevelIndex?: number;
}

/** One mark in compact form: the level as a bar and as text, and the change since the previous mark. */
export function CriterionLevel({
  criterion: { text, levels },
  levelIndex,
  previousLevelIndex = levelIndex,
}: CriterionLevelProps): ReactElement {
  const { t } = useTranslation();
  const isHigher = levelIndex > previousLevelIndex;
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <AppText variant="label" className="shrink">
          {text}
        </AppText>
        {previousLevelIndex !== levelIndex && (
          <Tag
            icon={isHigher ? TrendingUp : TrendingDown}
            tone={isHigher ? 'success' : 'muted'}
            label={t('progress.fromLevel', { number: previousLevelIndex + 1 })}
          />
        )}
      </View>
      <View aria-hidden className="flex-row gap-1">
        {levels.map((_, index) => (
          <View
            key={index}
            className={clsx(
              'h-2 flex-1 rounded-full',
              index <= levelIndex ? 'bg-primary' : 'bg-border'
            )}
          />
        ))}
      </View>
      <AppText variant="small" color="muted">
        {t('progress.level', {
          number: levelIndex + 1,
          total: levels.length,
          text: levels[levelIndex],
        })}
      </AppText>
    </View>
  );
}
