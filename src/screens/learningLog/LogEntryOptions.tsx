import { MAX_LOG_NOTE_LENGTH, type LogEntry } from '@kvist/contract/learningLog';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLogOwners } from './logOwner';
import { GoalField } from '../../components/goals/GoalField';
import { PlanField } from '../../components/plans/PlanField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { FormTextField } from '../../components/ui/FormTextField';
import { TextField } from '../../components/ui/TextField';
import { useScope } from '../../hooks/scope';
import type { LogEntryValues } from '../../utils/logEntryValues';

interface LogEntryOptionsProps {
  control: Control<LogEntryValues>;
  entry: LogEntry | undefined;
}

function PerChildNoteFields({ control, entry }: LogEntryOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const ownerIds = useWatch({ control, name: 'ownerUserIds' });
  const owners = useLogOwners().filter(({ id }) => ownerIds.includes(id));
  const { field } = useController({ control, name: 'perChildNotes' });
  const [isOpen, setIsOpen] = useState(Object.values(field.value).some(Boolean));

  if (!isOpen) {
    if (owners.length < 2 && !entry?.otherCopyCount) return null;
    return (
      <Button
        variant="outline"
        icon={Pencil}
        label={t('learningLog.addPerChildNotes')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <>
      {owners.map(({ id, displayName }) => (
        <TextField
          key={id}
          label={t('learningLog.perChildNote', { name: displayName })}
          maxLength={MAX_LOG_NOTE_LENGTH}
          value={field.value[id] ?? ''}
          onChangeText={text => field.onChange({ ...field.value, [id]: text })}
        />
      ))}
    </>
  );
}

/** Offered for one child. Typed text stays visible when more children are chosen. */
function ChildQuoteField({ control }: { control: Control<LogEntryValues> }): ReactElement | null {
  const { t } = useTranslation();
  const { school, role } = useScope();
  const [ownerIds, childQuote] = useWatch({ control, name: ['ownerUserIds', 'childQuote'] });
  if (role === 'student' || (ownerIds.length > 1 && !childQuote)) return null;
  return (
    <FormTextField
      control={control}
      name="childQuote"
      multiline
      label={t(`learningLog.childQuote.${school.kind}`)}
    />
  );
}

/** The editor's fields under the text. */
export function LogEntryOptions({ control, entry }: LogEntryOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff, role } = useScope();
  const { field: goalIdsField } = useController({ control, name: 'goalIds' });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'occurredOn',
  });
  return (
    <>
      <ChildQuoteField control={control} />
      <PerChildNoteFields control={control} entry={entry} />
      {role !== 'parent' && <PlanField control={control} savedLink={entry} />}
      <GoalField
        selectedIds={goalIdsField.value}
        onChange={goalIdsField.onChange}
        linkedGoals={entry?.goals}
      />
      <Card>
        <DateTimeRow
          mode="date"
          title={t('learningLog.occurredOn')}
          value={dateField.value}
          onChange={dateField.onChange}
          errorMessage={dateState.error?.message}
        />
      </Card>
      {isStaff && (
        <FormTextField
          control={control}
          name="staffNote"
          multiline
          label={t('learningLog.staffNote')}
          hint={t('learningLog.staffNoteHint')}
        />
      )}
    </>
  );
}
