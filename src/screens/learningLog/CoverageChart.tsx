import type { LogOverview } from '@kvist/contract/learningLog';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { GradientFill } from '../../components/ui/GradientFill';
import { useFormatters } from '../../hooks/format';
import { useGoalText } from '../../hooks/goals';
import { useOpenScreen } from '../../hooks/navigation';

const MEDIUM_COUNT = 3;
const HIGH_COUNT = 5;

interface CoverageCellProps {
  count: number;
  label: string;
  onPress: () => void;
}

function CoverageCell({ count, label, onPress }: CoverageCellProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${t('learningLog.entryCount', { count })}`}
      disabled={count === 0}
      onPress={onPress}
      className="h-11 w-11 p-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'flex-1 items-center justify-center overflow-hidden rounded-lg',
          count === 0 ? 'border border-dashed border-input-border' : 'bg-primary-tint'
        )}
      >
        {count >= MEDIUM_COUNT && <View className="absolute inset-0 bg-primary opacity-25" />}
        {count >= HIGH_COUNT && <GradientFill />}
        <AppText
          variant="label"
          color={count >= HIGH_COUNT ? 'white' : 'text'}
          maxFontSizeMultiplier={1.4}
        >
          {count}
        </AppText>
      </View>
    </Pressable>
  );
}

interface CoverageChartProps extends Pick<LogOverview, 'months' | 'areas'> {
  groupId: string;
}

/** In a narrow pane each row wraps, with the area's name above its cells. */
export function CoverageChart({ groupId, months, areas }: CoverageChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { getAreaName } = useGoalText();
  const openScreen = useOpenScreen();
  if (areas.length === 0) return <AppText color="muted">{t('coverage.noAreas')}</AppText>;

  return (
    <View>
      <View aria-hidden className="flex-row justify-end pb-1">
        {months.map(month => (
          <AppText
            key={month}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.4}
            className="w-11 text-center"
          >
            {formatPattern(`${month}-01`, 'LLL')}
          </AppText>
        ))}
      </View>
      {areas.map(row => {
        const areaName = getAreaName(row);
        return (
          <View key={row.area} className="flex-row flex-wrap items-center justify-end">
            <AppText variant="small" className="grow basis-[92px] pr-2">
              {areaName}
            </AppText>
            <View className="flex-row">
              {months.map((month, index) => (
                <CoverageCell
                  key={month}
                  count={row.counts[index]}
                  label={`${areaName}, ${formatPattern(`${month}-01`, 'LLLL')}`}
                  onPress={() =>
                    openScreen('CoverageRecords', { groupId, area: row.area, areaName, month })
                  }
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
