import type { AttendanceNotice } from '@kvist/contract/attendance';
import { toSchoolDate } from '@kvist/contract/time';
import { compact, uniqBy } from 'es-toolkit/array';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendanceNoticeRow } from './AttendanceNoticeRow';
import { useOpenLink } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { listTodayNotices } from '../../utils/attendance';
import { getFirstName } from '../../utils/names';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

function SummaryRow({ notices }: { notices: AttendanceNotice[] }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  // Both guardians may have reported the same child.
  const absences = uniqBy(
    notices.filter(({ kind }) => kind === 'absence'),
    ({ childId }) => childId
  );
  const pickups = notices.filter(({ kind }) => kind === 'pickup');
  const counts = [
    absences.length > 0 && t('attendance.absentCount', { count: absences.length }),
    pickups.length > 0 && t('attendance.pickupCount', { count: pickups.length }),
  ];
  const names = [
    absences.map(({ childName }) => getFirstName(childName)).join(', '),
    pickups.map(pickup => `${getFirstName(pickup.childName)} ${pickup.pickupTime}`).join(', '),
  ];
  return (
    <ListRow
      title={compact(counts).join(', ')}
      subtitle={compact(names).join(' · ')}
      leading={<IconTile icon={CalendarX} tone="accent" />}
      onPress={() => openLink('Attendance')}
    />
  );
}

/** Today's absences and pickups: a summary for staff, and each notice for a guardian. */
export function TodaySection({ notices }: { notices: AttendanceNotice[] }): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff, group } = useScope();
  const openLink = useOpenLink();
  const todayNotices = listTodayNotices(notices, toSchoolDate(new Date()), group?.name);
  if (todayNotices.length === 0) return null;

  return (
    <Section title={t('common.today')}>
      <RowGroup>
        {isStaff ? (
          <SummaryRow notices={todayNotices} />
        ) : (
          todayNotices.map(notice => (
            <AttendanceNoticeRow
              key={notice.id}
              notice={notice}
              onPress={() => openLink('Attendance', { selectedId: notice.id })}
            />
          ))
        )}
      </RowGroup>
    </Section>
  );
}
