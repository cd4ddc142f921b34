import type { LogFilter } from '@kvist/contract/learningLog';
import { compact, uniqBy } from 'es-toolkit/array';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PeriodFields } from './PeriodFields';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { useGoalsQuery, useGoalText } from '../../hooks/goals';

const AUTHOR_KINDS = ['staff', 'guardian', 'owner'] as const;
const STATUSES = ['draft', 'deleted'] as const;

interface LogFilterBarProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

/** Chips for the areas, and a sheet for author, status and period. */
export function LogFilterBar({ filter, onChange }: LogFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { getAreaName } = useGoalText();
  const { data: goals = [] } = useGoalsQuery();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('learningLog.filter.title');
  const activeCount = compact([filter.authorKind, filter.status, filter.from ?? filter.to]).length;

  function renderChip<Key extends keyof LogFilter>(
    key: Key,
    value: LogFilter[Key],
    label: string
  ): ReactElement {
    const isSelected = filter[key] === value;
    return (
      <Chip
        key={value}
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filter, [key]: isSelected ? undefined : value })}
      />
    );
  }

  return (
    <View className="px-4 pb-3">
      <ChipRow>
        <Chip
          role="button"
          label={activeCount > 0 ? `${title} (${activeCount})` : title}
          isSelected={activeCount > 0}
          trailing={<Icon icon={SlidersHorizontal} size={16} />}
          onPress={() => setIsOpen(true)}
        />
        {renderChip('area', undefined, t('common.all'))}
        {uniqBy(goals, goal => goal.area).map(goal =>
          renderChip('area', goal.area, getAreaName(goal))
        )}
      </ChipRow>
      <Sheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <Section
          title={t('learningLog.filter.author')}
          action={{ label: t('learningLog.filter.clear'), onPress: () => onChange({}) }}
        >
          <View className="flex-row flex-wrap gap-2">
            {AUTHOR_KINDS.map(kind =>
              renderChip('authorKind', kind, t(`learningLog.authors.${kind}`))
            )}
          </View>
        </Section>
        <PeriodFields period={filter} onChange={period => onChange({ ...filter, ...period })} />
        <Section title={t('learningLog.filter.status')}>
          <View className="flex-row flex-wrap gap-2">
            {STATUSES.map(status =>
              renderChip('status', status, t(`learningLog.statuses.${status}`))
            )}
          </View>
        </Section>
      </Sheet>
    </View>
  );
}
