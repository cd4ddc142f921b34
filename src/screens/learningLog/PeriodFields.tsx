import type { LogPeriod } from '@kvist/contract/learningLog';
import { toSchoolDate } from '@kvist/contract/time';
import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { getSchoolYearStart, getTermStart } from '../../utils/terms';

interface PeriodFieldsProps {
  period: LogPeriod;
  onChange: (period: LogPeriod) => void;
}

/** Choosing a date beyond the period's other end clears that end, so the period is always valid. */
export function PeriodFields({ period: { from, to }, onChange }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = toSchoolDate(new Date());
  const presets = [
    { label: t('learningLog.period.all'), from: undefined },
    { label: t('learningLog.period.term'), from: getTermStart(today) },
    { label: t('learningLog.period.schoolYear'), from: getSchoolYearStart(today) },
  ];
  return (
    <Section title={t('learningLog.period.title')}>
      <View className="flex-row flex-wrap gap-2">
        {uniqBy(presets, preset => preset.from).map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.from === from && !to}
            onPress={() => onChange({ from: preset.from, to: undefined })}
          />
        ))}
      </View>
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t('learningLog.period.from')}
          value={from ?? null}
          onChange={date => onChange({ from: date, to: to && to < date ? undefined : to })}
        />
        <DateTimeRow
          mode="date"
          title={t('learningLog.period.to')}
          value={to ?? null}
          onChange={date => onChange({ from: from && from > date ? undefined : from, to: date })}
        />
      </RowGroup>
    </Section>
  );
}
