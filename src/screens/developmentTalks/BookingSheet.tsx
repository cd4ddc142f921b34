import type { DevelopmentTalk } from '@kvist/contract/developmentTalks';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from './SubmitFooter';
import { TimeSlotList } from './TimeSlotList';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { Sheet } from '../../components/ui/Sheet';
import { useBookTimeSlotMutation, useTimeSlotsQuery } from '../../hooks/timeSlots';

interface BookingSheetProps {
  talk: DevelopmentTalk;
  onClose: () => void;
}

export function BookingSheet({ talk, onClose }: BookingSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useTimeSlotsQuery({ childId: talk.studentId });
  const mutation = useBookTimeSlotMutation(talk.id);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedTimeSlot = query.data?.find(timeSlot => timeSlot.id === selectedId);

  function bookSelectedTimeSlot(): void {
    if (selectedTimeSlot)
      mutation.mutate(selectedTimeSlot.id, { onSuccess: onClose, onError: () => query.refetch() });
  }

  return (
    <Sheet
      isOpen
      layout="list"
      title={t('timeSlots.choose')}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('timeSlots.confirmBooking')}
          mutation={mutation}
          isDisabled={!selectedTimeSlot}
          onSubmit={bookSelectedTimeSlot}
        />
      }
    >
      <TimeSlotList
        query={query}
        emptyState={{
          icon: CalendarX,
          title: t('timeSlots.noneFree'),
          message: t('timeSlots.noneFreeMessage'),
        }}
        renderRow={({ id }, labels) => (
          <ChoiceRow {...labels} isChecked={id === selectedId} onPress={() => setSelectedId(id)} />
        )}
      />
    </Sheet>
  );
}
