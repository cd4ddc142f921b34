import { MAX_TITLE_LENGTH } from '@kvist/contract/limits';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import { DEFAULT_TALK_DURATION_MINUTES, listTimeSlotStarts } from '@kvist/contract/timeSlots';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DurationRow } from './DurationRow';
import { SubmitFooter } from './SubmitFooter';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { Tag } from '../../components/ui/Tag';
import { TextField } from '../../components/ui/TextField';
import { useFormatters } from '../../hooks/format';
import { useCreateTimeSlotsMutation } from '../../hooks/timeSlots';

interface TimeSlotOfferSheetProps {
  groupId: string;
  onClose: () => void;
}

/** Divides a period of one day into time slots. */
export function TimeSlotOfferSheet({ groupId, onClose }: TimeSlotOfferSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const mutation = useCreateTimeSlotsMutation();
  const [id] = useState(() => randomUUID());
  const [date, setDate] = useState(() => addDaysToDate(toSchoolDate(new Date()), 7));
  const [startTime, setStartTime] = useState('14:00');
  const [endTime, setEndTime] = useState('16:00');
  const [durationMinutes, setDurationMinutes] = useState(DEFAULT_TALK_DURATION_MINUTES);
  const [location, setLocation] = useState('');
  const startTimes = listTimeSlotStarts(
    toSchoolInstant(date, startTime),
    toSchoolInstant(date, endTime),
    durationMinutes
  );
  const batch = { id, groupId, startTimes, durationMinutes, location };

  return (
    <Sheet
      isOpen
      title={t('timeSlots.offer')}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('timeSlots.offerCount', { count: startTimes.length })}
          mutation={mutation}
          isDisabled={startTimes.length === 0}
          onSubmit={() => mutation.mutate(batch, { onSuccess: onClose })}
        />
      }
    >
      <RowGroup>
        <DateTimeRow title={t('instant.date')} mode="date" value={date} onChange={setDate} />
        <DateTimeRow
          title={t('timeSlots.from')}
          mode="time"
          value={startTime}
          onChange={setStartTime}
        />
        <DateTimeRow
          title={t('timeSlots.until')}
          mode="time"
          value={endTime}
          onChange={setEndTime}
          errorMessage={startTimes.length === 0 ? t('timeSlots.periodTooShort') : undefined}
        />
        <DurationRow value={durationMinutes} onChange={setDurationMinutes} />
      </RowGroup>
      <View className="flex-row flex-wrap gap-1.5">
        {startTimes.map(startsAt => (
          <Tag key={startsAt} tone="accent" label={formatPattern(startsAt, 'HH:mm')} />
        ))}
      </View>
      <TextField
        label={t('talks.location')}
        maxLength={MAX_TITLE_LENGTH}
        value={location}
        onChangeText={setLocation}
      />
    </Sheet>
  );
}
