import { CHART_MONTH_COUNT, isEntryOverdue, type LogOverview } from '@kvist/contract/learningLog';
import { addMonthsToMonth, toSchoolMonth } from '@kvist/contract/months';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverageChart } from './CoverageChart';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { useFormatters } from '../../hooks/format';
import { useGoalText } from '../../hooks/goals';
import { useLogOverviewQuery } from '../../hooks/logEntries';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

const GAP_MONTH_COUNT = 2;

interface CoverageGapsProps {
  overview: LogOverview;
  onShowOwners: () => void;
}

/** The areas without documentation in the latest months, and the children who are due an entry. */
function CoverageGaps({ overview, onShowOwners }: CoverageGapsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPattern, formatList } = useFormatters();
  const { getAreaName } = useGoalText();
  const names = overview.children.filter(isEntryOverdue).map(log => getFirstName(log.childName));
  const gaps = overview.areas.filter(({ counts }) => !counts.slice(-GAP_MONTH_COUNT).some(Boolean));

  function describeGap(counts: number[]): string {
    const lastMonth = overview.months.filter((_, index) => counts[index] > 0).pop();
    if (!lastMonth) return t('coverage.noneInPeriod');
    return t('coverage.noneSince', { month: formatPattern(`${lastMonth}-01`, 'LLLL') });
  }

  if (gaps.length === 0 && names.length === 0) return null;
  return (
    <RowGroup>
      {gaps.map(row => (
        <ListRow
          key={row.area}
          title={getAreaName(row)}
          subtitle={describeGap(row.counts)}
          leading={<IconTile icon={Target} tone="warning" />}
        />
      ))}
      {names.length > 0 && (
        <ListRow
          title={t('learningLog.overdueCount', { count: names.length })}
          subtitle={formatList(names)}
          leading={<IconTile icon={Sprout} tone="warning" />}
          onPress={onShowOwners}
        />
      )}
    </RowGroup>
  );
}

interface CoverageOverviewProps {
  groupId: string;
  onShowOwners: () => void;
}

export function CoverageOverview({ groupId, onShowOwners }: CoverageOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatPattern } = useFormatters();
  const [pageIndex, setPageIndex] = useState(0);
  const isCurrent = pageIndex === 0;
  const lastMonth = addMonthsToMonth(toSchoolMonth(new Date()), -pageIndex * CHART_MONTH_COUNT);
  const firstMonth = addMonthsToMonth(lastMonth, 1 - CHART_MONTH_COUNT);
  const query = useLogOverviewQuery(isCurrent ? undefined : lastMonth);
  const overview = query.data;

  return (
    <>
      <Card className="gap-2 p-3.5 pb-1">
        <View>
          <AppText role="heading" variant="heading">
            {t('coverage.title')}
          </AppText>
          <AppText variant="small" color="muted">
            {t('coverage.subtitle')}
          </AppText>
        </View>
        {overview ? (
          <CoverageChart groupId={groupId} months={overview.months} areas={overview.areas} />
        ) : (
          <QueryFallback query={query} />
        )}
        <View className="flex-row items-center">
          <IconButton
            icon={ChevronLeft}
            label={t('coverage.earlier')}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <AppText variant="label" color="muted" className="flex-1 text-center">
            {[firstMonth, lastMonth]
              .map(month => formatPattern(`${month}-01`, 'LLL yyyy'))
              .join(' – ')}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t('coverage.later')}
            isDisabled={isCurrent}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
      </Card>
      {overview && isCurrent && school.kind === 'preschool' && (
        <CoverageGaps overview={overview} onShowOwners={onShowOwners} />
      )}
    </>
  );
}
