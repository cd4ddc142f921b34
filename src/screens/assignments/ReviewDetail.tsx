import type { Assignment } from '@kvist/contract/assignments';
import { isSubmitted, type SubmissionTableRow } from '@kvist/contract/submissions';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewForm } from './ReviewForm';
import { StudentOverrideRows } from './StudentOverrideRows';
import { SubmissionFeedback } from './SubmissionFeedback';
import { SubmittedVersions } from './SubmittedVersions';
import { CommentSection } from '../../components/comments/CommentSection';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ExclusiveEditor } from '../../components/sync/ExclusiveEditor';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useSelectId } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { useSubmissionQuery } from '../../hooks/submissions';
import { getDisplayStatus } from '../../utils/submissionStatus';

interface ReviewDetailProps {
  assignment: Assignment;
  student: SubmissionTableRow;
  /** The rows that Previous and Next move through. */
  students: SubmissionTableRow[];
}

export function ReviewDetail({ assignment, student, students }: ReviewDetailProps): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const selectId = useSelectId();
  const { id: studentId, submissionId } = student;
  const query = useSubmissionQuery(submissionId);
  const submission = query.data;
  const index = students.findIndex(({ id }) => id === studentId);
  const submittedIds = students.filter(({ state }) => state === 'submitted').map(({ id }) => id);
  const reviewIndex = submittedIds.indexOf(studentId);
  const nextSubmittedId =
    submittedIds[reviewIndex + 1] ?? submittedIds.find(id => id !== studentId);
  const subtitle =
    reviewIndex >= 0
      ? t('review.position', { number: reviewIndex + 1, total: submittedIds.length })
      : t(`submissions.statuses.${getDisplayStatus(student)}`);

  return (
    <>
      <DetailHeader title={student.studentName} subtitle={subtitle}>
        <IconButton
          icon={ChevronUp}
          variant="surface"
          label={t('review.previousStudent')}
          isDisabled={index <= 0}
          onPress={() => selectId(students[index - 1].id)}
        />
        <IconButton
          icon={ChevronDown}
          variant="surface"
          label={t('review.nextStudent')}
          isDisabled={index === students.length - 1}
          onPress={() => selectId(students[index + 1].id)}
        />
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {!student.submittedAt && (
          <Notice tone="primary" icon={Hourglass} message={t('review.nothingSubmitted')} />
        )}
        {submissionId && !submission && <QueryFallback query={query} />}
        {submission && <SubmittedVersions submission={submission} />}
        {submission && <SubmissionFeedback submission={submission} />}
        {submission?.state === 'submitted' && (
          <ExclusiveEditor draftKey={submission.id}>
            <ReviewForm
              assignment={assignment}
              student={student}
              submissionId={submission.id}
              nextStudentId={nextSubmittedId}
            />
          </ExclusiveEditor>
        )}
        {!isSubmitted(student) && <StudentOverrideRows assignment={assignment} student={student} />}
        {submissionId && (
          <CommentSection
            parent={{ parentType: 'submission', parentId: submissionId }}
            parentRoute={{
              name: 'Assignments',
              params: { assignmentId: assignment.id, selectedId: studentId },
            }}
          />
        )}
      </ScrollContent>
    </>
  );
}
