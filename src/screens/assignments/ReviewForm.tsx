import { feedbackFormSchema, type FeedbackForm } from '@kvist/contract/assessments';
import type { Assignment } from '@kvist/contract/assignments';
import type { SubmissionTableRow } from '@kvist/contract/submissions';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeadlineSheet } from './DeadlineSheet';
import { FeedbackFields } from '../../components/assessments/FeedbackFields';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useFeedback } from '../../hooks/feedback';
import { useLatestMarks, useMatrixQuery } from '../../hooks/matrices';
import { useSelectId } from '../../hooks/navigation';
import { useApproveMutation, useReturnMutation } from '../../hooks/submissions';
import { getErrorCode } from '../../utils/errors';
import { pickValidMarks } from '../../utils/marks';
import { getFirstName } from '../../utils/names';

interface ReviewFormProps {
  assignment: Assignment;
  student: SubmissionTableRow;
  submissionId: string;
  /** The student to open after Approve or Return. */
  nextStudentId: string | undefined;
}

/** The review is a draft on the device. Return sends only its comment, so its marks stay there. */
export function ReviewForm({
  assignment,
  student,
  submissionId,
  nextStudentId,
}: ReviewFormProps): ReactElement {
  const { t } = useTranslation();
  const { confirm, showSuccess } = useFeedback();
  const selectId = useSelectId();
  const [isDeadlineOpen, setIsDeadlineOpen] = useState(false);
  const { matrixId, groupId } = assignment;
  const matrixQuery = useMatrixQuery(matrixId);
  const criteria = matrixQuery.data?.criteria ?? [];
  const previousMarks = useLatestMarks(matrixId, groupId, student.id);
  const { form, discard } = useDraftEditor({
    recordId: submissionId,
    kind: 'assessment',
    editorRoute: {
      name: 'Assignments',
      params: { assignmentId: assignment.id, selectedId: student.id },
    },
    schema: feedbackFormSchema,
    initial: { values: { marks: {}, comment: '' } },
    getSummary: () => `${student.studentName} · ${assignment.title}`,
  });

  function finishReview(outcome: 'approved' | 'returned'): void {
    const keepsMarks = outcome === 'returned' && Object.keys(form.getValues('marks')).length > 0;
    if (keepsMarks) form.setValue('comment', '');
    else void discard();
    setIsDeadlineOpen(false);
    showSuccess(t(`review.${outcome}`, { name: getFirstName(student.studentName) }));
  }
  const approveMutation = useApproveMutation(submissionId, () => finishReview('approved'));
  const returnMutation = useReturnMutation(submissionId, () => finishReview('returned'));

  function openNextStudent(): void {
    if (nextStudentId) selectId(nextStudentId);
  }

  async function sendApproval({ marks, comment }: FeedbackForm): Promise<void> {
    const validMarks = pickValidMarks(marks, criteria);
    if (criteria.length > 0 && Object.keys(validMarks).length === 0) {
      const isConfirmed = await confirm({
        title: t('review.noMarksQuestion'),
        message: t('review.noMarksWarning'),
        confirmLabel: t('review.approve'),
      });
      if (!isConfirmed) return;
    }
    approveMutation.mutate(
      { marks: validMarks, comment, matrixVersion: matrixQuery.data?.version },
      { onSuccess: openNextStudent }
    );
  }

  function sendReturn(dueAt?: string): void {
    returnMutation.mutate(
      { comment: form.getValues('comment'), dueAt },
      {
        onSuccess: openNextStudent,
        onError(error) {
          if (getErrorCode(error) === 'deadline_required') setIsDeadlineOpen(true);
        },
      }
    );
  }

  function startReturn({ comment }: FeedbackForm): void {
    if (comment === '') form.setError('comment', { message: t('review.returnNeedsComment') });
    else if (student.isPastDue) setIsDeadlineOpen(true);
    else sendReturn();
  }

  if (matrixId && !matrixQuery.data) return <QueryFallback query={matrixQuery} />;
  return (
    <>
      <FeedbackFields control={form.control} criteria={criteria} previousMarks={previousMarks} />
      <View className="flex-row flex-wrap gap-3">
        {assignment.status === 'published' && (
          <Button
            variant="outline"
            icon={Undo2}
            label={t('review.return')}
            isLoading={returnMutation.isPending}
            onPress={form.handleSubmit(startReturn)}
            className="grow"
          />
        )}
        <Button
          icon={Check}
          label={t(nextStudentId ? 'review.approveAndNext' : 'review.approve')}
          isLoading={approveMutation.isPending}
          onPress={form.handleSubmit(sendApproval)}
          className="grow-[2]"
        />
      </View>
      <DeadlineSheet
        student={student}
        confirmLabel={t('review.return')}
        mutation={returnMutation}
        onConfirm={sendReturn}
        isOpen={isDeadlineOpen}
        onClose={() => setIsDeadlineOpen(false)}
      />
    </>
  );
}
