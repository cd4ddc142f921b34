import type { SubmissionDetail } from '@kvist/contract/submissions';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssessmentCard } from '../../components/assessments/AssessmentCard';
import { Notice } from '../../components/ui/Notice';

/** The teacher's answer to the latest submitted version: the assessment, or the reason for Return. */
export function SubmissionFeedback({
  submission: { assessment, isReturned, events },
}: {
  submission: SubmissionDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  if (assessment) return <AssessmentCard assessment={assessment} />;
  if (!isReturned) return null;
  return (
    <Notice icon={Undo2} message={t('submissions.returnedWith', { comment: events[0].comment })} />
  );
}
