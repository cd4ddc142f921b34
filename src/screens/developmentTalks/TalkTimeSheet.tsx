import type { DevelopmentTalk } from '@kvist/contract/developmentTalks';
import { MAX_TITLE_LENGTH } from '@kvist/contract/limits';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import { DEFAULT_TALK_DURATION_MINUTES } from '@kvist/contract/timeSlots';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DurationRow } from './DurationRow';
import { SubmitFooter } from './SubmitFooter';
import { Button } from '../../components/ui/Button';
import { InstantRows } from '../../components/ui/InstantRows';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { useUpdateTalkMutation } from '../../hooks/developmentTalks';

function getDefaultTime(): string {
  return toSchoolInstant(addDaysToDate(toSchoolDate(new Date()), 7), '15:00').toISOString();
}

interface TalkTimeSheetProps {
  talk: DevelopmentTalk;
  onClose: () => void;
}

/** Lets staff set the time that both guardians and the student see. */
export function TalkTimeSheet({ talk, onClose }: TalkTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useUpdateTalkMutation(talk, onClose);
  const current = talk.appointments.find(appointment => appointment.timeSlotId === null);
  const [scheduledAt, setScheduledAt] = useState(() => current?.startsAt ?? getDefaultTime());
  const [location, setLocation] = useState(current?.location ?? '');
  const [durationMinutes, setDurationMinutes] = useState(
    current ? differenceInMinutes(current.endsAt, current.startsAt) : DEFAULT_TALK_DURATION_MINUTES
  );

  return (
    <Sheet
      isOpen
      title={t(current ? 'talks.changeTime' : 'talks.setTime')}
      onClose={onClose}
      footer={
        <SubmitFooter
          label={t('common.save')}
          mutation={mutation}
          onSubmit={() => mutation.mutate({ scheduledAt, durationMinutes, location })}
        />
      }
    >
      <RowGroup>
        <InstantRows value={scheduledAt} onChange={setScheduledAt} />
        <DurationRow value={durationMinutes} onChange={setDurationMinutes} />
      </RowGroup>
      <TextField
        label={t('talks.location')}
        maxLength={MAX_TITLE_LENGTH}
        value={location}
        onChangeText={setLocation}
      />
      {current && (
        <Button
          variant="danger"
          size="small"
          label={t('talks.removeTime')}
          onPress={() => mutation.mutate({ scheduledAt: null })}
        />
      )}
    </Sheet>
  );
}
