import {
  hasBeenHeld,
  type DevelopmentTalk,
  type TalkAppointment,
} from '@kvist/contract/developmentTalks';
import { compact } from 'es-toolkit/array';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingSheet } from './BookingSheet';
import { TalkTimeSheet } from './TalkTimeSheet';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useShareTalkCalendarMutation } from '../../hooks/developmentTalks';
import { useFormatters } from '../../hooks/format';
import { useScope } from '../../hooks/scope';
import { useCancelBooking } from '../../hooks/timeSlots';
import { getNoTimeKey } from '../../utils/developmentTalks';

interface AppointmentRowProps {
  appointment: TalkAppointment;
  isLocked: boolean;
}

function AppointmentRow({ appointment, isLocked }: AppointmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { formatDayAndTime, formatPattern } = useFormatters();
  const cancelBooking = useCancelBooking();
  const { timeSlotId, guardianName, startsAt, endsAt, location } = appointment;
  const bookedBy = isStaff
    ? t('timeSlots.bookedBy', { name: guardianName })
    : t('timeSlots.ownBooking');
  return (
    <ListRow
      title={`${formatDayAndTime(startsAt)}–${formatPattern(endsAt, 'HH:mm')}`}
      subtitle={compact([location, timeSlotId && bookedBy]).join(' · ')}
      leading={<IconTile icon={CalendarCheck} tone="accent" />}
      trailing={
        timeSlotId !== null &&
        !isLocked && (
          <Button
            variant="text"
            size="small"
            label={t('timeSlots.cancel')}
            onPress={() => cancelBooking(timeSlotId)}
          />
        )
      }
    />
  );
}

/** The talk's times. Staff set one, and a guardian books one. */
export function TalkTimeSection({ talk }: { talk: DevelopmentTalk }): ReactElement | null {
  const { t } = useTranslation();
  const { role, isStaff } = useScope();
  const calendarMutation = useShareTalkCalendarMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { appointments, canBook } = talk;
  const isHeld = hasBeenHeld(talk);
  const hasTime = appointments.length > 0;
  const canChooseTime = isStaff || canBook;
  const TimeSheet = isStaff ? TalkTimeSheet : BookingSheet;
  if (isHeld && !hasTime) return null;

  function getActionLabel(): string {
    const hasSetTime = appointments.some(({ timeSlotId }) => timeSlotId === null);
    if (isStaff) return t(hasSetTime ? 'talks.changeTime' : 'talks.setTime');
    if (appointments.some(({ timeSlotId }) => timeSlotId !== null)) return t('talks.changeTime');
    return t(hasSetTime ? 'timeSlots.bookSeparate' : 'timeSlots.book');
  }

  return (
    <Card className="py-1">
      {appointments.map(appointment => (
        <AppointmentRow
          key={appointment.timeSlotId ?? talk.id}
          appointment={appointment}
          isLocked={isHeld}
        />
      ))}
      {!hasTime && (
        <ListRow
          title={t(getNoTimeKey(role))}
          subtitle={canBook ? t('timeSlots.bookHint') : undefined}
          leading={<IconTile icon={CalendarClock} tone="warning" />}
        />
      )}
      {!isHeld && (hasTime || canChooseTime) && (
        <View className="flex-row flex-wrap gap-2 px-3.5 pb-2.5 pt-1">
          {canChooseTime && (
            <Button
              variant={hasTime ? 'outline' : 'primary'}
              size="small"
              label={getActionLabel()}
              onPress={() => setIsSheetOpen(true)}
              className="grow"
            />
          )}
          {hasTime && (
            <Button
              variant="outline"
              size="small"
              icon={CalendarPlus}
              label={t('talks.addToCalendar')}
              isLoading={calendarMutation.isPending}
              onPress={() => calendarMutation.mutate(talk.id)}
              className="grow"
            />
          )}
        </View>
      )}
      {isSheetOpen && <TimeSheet talk={talk} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
