import { isSubmitted, type SubmissionTableRow } from '@kvist/contract/submissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmissionStatusTag } from '../../components/assignments/SubmissionStatusTag';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useFormatters } from '../../hooks/format';
import { useSelectId } from '../../hooks/navigation';

export function SubmissionRow({
  student,
  isSelected,
}: {
  student: SubmissionTableRow;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const selectId = useSelectId();

  function getSubtitle(): string {
    if (student.isExtended && !isSubmitted(student))
      return t('review.extendedUntil', { time: formatDayAndTime(student.dueAt) });
    return student.submittedAt
      ? formatDayAndTime(student.submittedAt)
      : t('submissions.notSubmitted');
  }

  return (
    <Card isSelected={isSelected}>
      <ListRow
        title={student.studentName}
        subtitle={getSubtitle()}
        leading={<Avatar name={student.studentName} />}
        trailing={<SubmissionStatusTag status={student} />}
        isSelected={isSelected}
        onPress={() => selectId(student.id)}
      />
    </Card>
  );
}
