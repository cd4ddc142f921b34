import type { AttendanceNotice } from '@kvist/contract/attendance';
import { uniq } from 'es-toolkit/array';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/format';
import { useScope } from '../../hooks/scope';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface AttendanceNoticeRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  notice: AttendanceNotice;
}

export function AttendanceNoticeRow({
  notice,
  ...rowProps
}: AttendanceNoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { formatDay } = useFormatters();
  const isAbsence = notice.kind === 'absence';
  const period = uniq([notice.startDate, notice.endDate]).map(formatDay).join(' – ');
  const summary = isAbsence
    ? t('attendance.absent')
    : t('attendance.pickupSummary', { name: notice.pickupName, time: notice.pickupTime });

  return (
    <ListRow
      {...rowProps}
      title={isStaff ? notice.childName : summary}
      subtitle={isStaff ? `${summary}\n${notice.groupName} · ${period}` : period}
      leading={
        isAbsence ? (
          <IconTile icon={CalendarX} tone="warning" />
        ) : (
          <IconTile icon={Clock} tone="accent" />
        )
      }
    />
  );
}
