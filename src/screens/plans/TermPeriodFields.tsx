import type { Period } from '@kvist/contract/plans';
import { addDaysToDate } from '@kvist/contract/time';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { getCurrentTerm, getTerm } from '../../utils/terms';

interface TermPeriodFieldsProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** Choosing a date beyond the period's other end moves that end, so the period is always valid. */
export function TermPeriodFields({ period, onChange }: TermPeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { startDate, endDate } = period;
  const currentTerm = getCurrentTerm();
  const presets = [
    { label: t('termReport.currentTerm'), term: currentTerm },
    {
      label: t('termReport.previousTerm'),
      term: getTerm(addDaysToDate(currentTerm.startDate, -1)),
    },
  ];
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {presets.map(({ label, term }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isEqual(term, period)}
            onPress={() => onChange(term)}
          />
        ))}
      </View>
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t('plans.startDate')}
          value={startDate}
          onChange={date => onChange({ startDate: date, endDate: endDate < date ? date : endDate })}
        />
        <DateTimeRow
          mode="date"
          title={t('plans.endDate')}
          value={endDate}
          onChange={date =>
            onChange({ startDate: startDate > date ? date : startDate, endDate: date })
          }
        />
      </RowGroup>
    </>
  );
}
