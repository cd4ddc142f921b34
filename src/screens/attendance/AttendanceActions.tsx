import { toSchoolDate } from '@kvist/contract/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { useSaveAttendanceNoticeMutation } from '../../hooks/attendance';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

export function AttendanceActions({ isAbsentToday }: { isAbsentToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const { child } = useScope();
  const selectId = useSelectId();
  const saveMutation = useSaveAttendanceNoticeMutation();

  function reportAbsenceToday(childId: string): void {
    const today = toSchoolDate(new Date());
    saveMutation.mutate({
      kind: 'absence',
      childId,
      startDate: today,
      endDate: today,
      pickupName: '',
      pickupTime: null,
    });
  }

  return (
    <View className="gap-3 pb-3">
      {child && !isAbsentToday && (
        <Button
          icon={CalendarX}
          label={t('attendance.reportToday', { name: getFirstName(child.displayName) })}
          isLoading={saveMutation.isPending}
          onPress={() => reportAbsenceToday(child.id)}
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outline"
          size="small"
          icon={CalendarDays}
          label={t(child ? 'attendance.otherDates' : 'attendance.addAbsence')}
          onPress={() => selectId('absence')}
          className="grow"
        />
        <Button
          variant="outline"
          size="small"
          icon={Clock}
          label={t('attendance.addPickup')}
          onPress={() => selectId('pickup')}
          className="grow"
        />
      </View>
    </View>
  );
}
