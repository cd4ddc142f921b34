import type { SubmissionTableRow } from '@kvist/contract/submissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineField, getDefaultDueAt } from './DeadlineField';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Sheet, type SheetControlProps } from '../../components/ui/Sheet';
import type { ApiMutation } from '../../hooks/api';
import { getFirstName } from '../../utils/names';

interface DeadlineSheetProps extends SheetControlProps {
  student: SubmissionTableRow;
  confirmLabel: string;
  mutation: Pick<ApiMutation<never>, 'isPending' | 'error'>;
  onConfirm: (dueAt: string) => void;
}

/** Asks for one student's new deadline. */
export function DeadlineSheet({
  student,
  confirmLabel,
  mutation,
  onConfirm,
  ...sheetProps
}: DeadlineSheetProps): ReactElement {
  const { t } = useTranslation();
  const [dueAt, setDueAt] = useState(() =>
    getDefaultDueAt(student.isPastDue ? new Date() : student.dueAt)
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('review.newDeadline', { name: getFirstName(student.studentName) })}
      footer={
        <Button
          label={confirmLabel}
          isLoading={mutation.isPending}
          onPress={() => onConfirm(dueAt)}
        />
      }
    >
      {student.isPastDue && <AppText color="muted">{t('review.deadlinePassed')}</AppText>}
      <DeadlineField value={dueAt} onChange={setDueAt} />
      <ErrorNotice error={mutation.error} />
    </Sheet>
  );
}
