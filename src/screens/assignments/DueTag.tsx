import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';

export function DueTag({ dueAt, isOverdue }: { dueAt: string; isOverdue: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDayAndTime } = useFormatters();
  if (isOverdue)
    return (
      <Tag icon={Clock} tone="danger" label={t('assignments.overdue', { day: formatDay(dueAt) })} />
    );
  const isDueSoon = toSchoolDate(dueAt) <= addDaysToDate(toSchoolDate(new Date()), 1);
  return (
    <Tag icon={Clock} tone={isDueSoon ? 'warning' : 'muted'} label={formatDayAndTime(dueAt)} />
  );
}
