import { auditCategorySchema } from '@kvist/contract/audit';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from './CategoryChips';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet, type SheetControlProps } from '../../components/ui/Sheet';
import { useFormatters } from '../../hooks/format';
import type { AuditLogParams } from '../../types/screenParams/admin';

interface AuditFilterProps {
  filter: AuditLogParams;
  onChange: (changes: AuditLogParams) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { category, person, startDate, endDate } = filter;
  const labelsByParam = {
    person: person?.displayName,
    startDate: startDate && `${t('audit.startDate')} ${formatPattern(startDate, 'd MMM yyyy')}`,
    endDate: endDate && `${t('audit.endDate')} ${formatPattern(endDate, 'd MMM yyyy')}`,
  };
  const activeFilters = Object.entries(labelsByParam).flatMap(([paramName, label]) =>
    label ? [{ paramName, label }] : []
  );

  return (
    <View className="gap-2 pb-3">
      <CategoryChips
        categories={auditCategorySchema.options}
        value={category}
        getLabel={value => t(`audit.categories.${value}`)}
        onChange={value => onChange({ category: value })}
      />
      {activeFilters.length > 0 && (
        <ChipRow>
          {activeFilters.map(({ paramName, label }) => (
            <Chip
              key={paramName}
              role="checkbox"
              isSelected
              label={label}
              trailing={<Icon icon={X} color="primary" size={16} />}
              onPress={() => onChange({ [paramName]: undefined })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

export function AuditPeriodSheet({
  filter: { startDate, endDate },
  onChange,
  ...sheetProps
}: AuditFilterProps & SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const isReversed = startDate && endDate && endDate < startDate;
  return (
    <Sheet
      {...sheetProps}
      title={t('audit.period')}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t('audit.startDate')}
          value={startDate ?? null}
          onChange={value => onChange({ startDate: value })}
        />
        <DateTimeRow
          mode="date"
          title={t('audit.endDate')}
          value={endDate ?? null}
          errorMessage={isReversed ? t('audit.invalidPeriod') : undefined}
          onChange={value => onChange({ endDate: value })}
        />
      </RowGroup>
    </Sheet>
  );
}
