import type { Assignment } from '@kvist/contract/assignments';
import type { SubmissionTableRow } from '@kvist/contract/submissions';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineSheet } from './DeadlineSheet';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useFeedback } from '../../hooks/feedback';
import { useFormatters } from '../../hooks/format';
import { useOverrideMutation, usePaperSubmissionMutation } from '../../hooks/submissions';
import { getFirstName } from '../../utils/names';

interface StudentOverrideRowsProps {
  assignment: Assignment;
  student: SubmissionTableRow;
}

/** What a teacher can do for a student who has not submitted. */
export function StudentOverrideRows({
  assignment,
  student,
}: StudentOverrideRowsProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { formatDayAndTime } = useFormatters();
  const overrideMutation = useOverrideMutation(assignment.id, student.id);
  const paperMutation = usePaperSubmissionMutation(assignment.id, student.id);
  const [isDeadlineOpen, setIsDeadlineOpen] = useState(false);
  const isPublished = assignment.status === 'published';
  const closeDeadline = (): void => setIsDeadlineOpen(false);

  async function confirmPaperSubmission(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('review.paperQuestion', { name: getFirstName(student.studentName) }),
      message: t('review.paperHint'),
      confirmLabel: t('review.paperConfirm'),
    });
    if (isConfirmed) paperMutation.mutate();
  }

  return (
    <>
      <RowGroup>
        {isPublished && (
          <ListRow
            title={t('review.extend')}
            subtitle={t('assignments.dueAt', { time: formatDayAndTime(student.dueAt) })}
            leading={<Icon icon={CalendarPlus} size={22} />}
            onPress={() => setIsDeadlineOpen(true)}
          />
        )}
        {isPublished && (
          <ListRow
            title={t('review.recordPaper')}
            leading={<Icon icon={FileText} size={22} />}
            onPress={confirmPaperSubmission}
          />
        )}
        <SwitchRow
          icon={UserCheck}
          label={t('review.excuse')}
          description={t('review.excuseHint')}
          value={student.isExcused}
          onChange={isExcused => overrideMutation.mutate({ isExcused })}
        />
      </RowGroup>
      {student.isExtended && (
        <Button
          variant="text"
          label={t('review.removeExtension')}
          onPress={() => overrideMutation.mutate({ dueAt: null })}
        />
      )}
      <DeadlineSheet
        student={student}
        confirmLabel={t('common.save')}
        mutation={overrideMutation}
        onConfirm={dueAt => overrideMutation.mutate({ dueAt }, { onSuccess: closeDeadline })}
        isOpen={isDeadlineOpen}
        onClose={closeDeadline}
      />
    </>
  );
}
