import { toSchoolDate } from '@kvist/contract/time';
import { upperFirst } from 'es-toolkit/string';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { IconButton } from '../../components/ui/IconButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet, type SheetControlProps } from '../../components/ui/Sheet';
import type { BlogPostFilter } from '../../hooks/blogPosts';
import { useFormatters } from '../../hooks/format';
import { useScope } from '../../hooks/scope';

interface BlogFilterSheetProps extends SheetControlProps {
  filter: BlogPostFilter;
  onChange: (filter: BlogPostFilter) => void;
}

export function BlogFilterSheet({
  filter,
  onChange,
  ...sheetProps
}: BlogFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { formatPattern } = useFormatters();
  const today = toSchoolDate(new Date());
  const currentYear = Number(today.slice(0, 4));
  const [year, setYear] = useState(currentYear);
  const months = Array.from(
    { length: 12 },
    (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`
  );

  function selectFilter(selectedFilter: BlogPostFilter): void {
    sheetProps.onClose();
    onChange(selectedFilter);
  }

  return (
    <Sheet title={t('blog.browse')} {...sheetProps}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          variant="surface"
          label={t('blog.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="heading">{year}</AppText>
        <IconButton
          icon={ChevronRight}
          variant="surface"
          label={t('blog.nextYear')}
          isDisabled={year === currentYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View className="-m-1 flex-row flex-wrap">
        {months.map(month => (
          <View key={month} className="w-1/3 p-1">
            <Button
              size="small"
              variant={month === filter.month ? 'primary' : 'outline'}
              label={upperFirst(formatPattern(`${month}-01`, 'LLL'))}
              isDisabled={month > today}
              onPress={() => selectFilter({ month })}
            />
          </View>
        ))}
      </View>
      <RowGroup>
        <ChoiceRow
          title={t('blog.filters.published')}
          isChecked={!filter.month && !filter.status}
          onPress={() => selectFilter({})}
        />
        {isStaff &&
          (['draft', 'deleted'] as const).map(status => (
            <ChoiceRow
              key={status}
              title={t(`blog.filters.${status}`)}
              subtitle={t(`blog.filterHints.${status}`)}
              isChecked={filter.status === status}
              onPress={() => selectFilter({ status })}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
