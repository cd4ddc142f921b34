import type { Assignment } from '@kvist/contract/assignments';
import {
  getDeadlineBlockReason,
  isSubmitted,
  type SubmissionStatus,
} from '@kvist/contract/submissions';
import Lock from 'lucide-react-native/icons/lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AssignmentInstructions } from './AssignmentInstructions';
import { SubmissionFeedback } from './SubmissionFeedback';
import { SubmittedVersions } from './SubmittedVersions';
import { MatrixSection } from '../../components/assessments/MatrixSection';
import { CommentSection } from '../../components/comments/CommentSection';
import { PendingRecordCard } from '../../components/sync/PendingRecordCard';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useOpenScreen } from '../../hooks/navigation';
import { useMarkRead } from '../../hooks/readReceipts';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { SUBMISSIONS_PATH, useSubmissionQuery } from '../../hooks/submissions';
import { usePendingRecords } from '../../hooks/syncQueue';

interface StudentAssignmentContentProps {
  assignment: Assignment;
  status: SubmissionStatus;
}

function WorkingCopyActions({ assignment, status }: StudentAssignmentContentProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserRuntime();
  const openScreen = useOpenScreen();
  const { id, allowLate } = assignment;
  const pendingRecord = usePendingRecords('submission').find(record => record.id === id);
  const hasLocalDraft = useStore(sync.drafts.store, ({ items }) =>
    items.some(draft => draft.id === id)
  );
  const isStarted = hasLocalDraft || pendingRecord !== undefined || status.state === 'draft';
  const blockReason = getDeadlineBlockReason({
    isClosed: assignment.status === 'closed',
    isPastDue: status.isPastDue,
    allowLate,
  });
  return (
    <>
      {pendingRecord && <PendingRecordCard record={pendingRecord} />}
      {blockReason && <Notice icon={Lock} message={t(`errors.${blockReason}`)} />}
      <Button
        icon={PenLine}
        label={t(isStarted ? 'submissions.continue' : 'submissions.submit')}
        isDisabled={blockReason !== undefined && !isStarted}
        onPress={() => openScreen('SubmissionEditor', { recordId: id })}
      />
    </>
  );
}

/** An assignment as its student and their guardians see it. */
export function StudentAssignmentContent({
  assignment,
  status,
}: StudentAssignmentContentProps): ReactElement {
  const { role } = useScope();
  const { submissionId, hasUnreadFeedback } = status;
  const query = useSubmissionQuery(submissionId);
  const submission = query.data;
  useMarkRead(`${SUBMISSIONS_PATH}/${submissionId}`, hasUnreadFeedback);

  return (
    <>
      {submission && <SubmissionFeedback submission={submission} />}
      <AssignmentInstructions assignment={assignment} status={status} />
      {role === 'student' && !isSubmitted(status) && (
        <WorkingCopyActions assignment={assignment} status={status} />
      )}
      {submissionId && !submission && <QueryFallback query={query} />}
      {submission && <SubmittedVersions submission={submission} />}
      {assignment.matrixId && status.state !== 'assessed' && (
        <MatrixSection matrixId={assignment.matrixId} />
      )}
      {submissionId && (
        <CommentSection
          parent={{ parentType: 'submission', parentId: submissionId }}
          parentRoute={{ name: 'Assignments', params: { selectedId: assignment.id } }}
        />
      )}
    </>
  );
}
