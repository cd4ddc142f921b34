import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmissionEditor } from './SubmissionEditor';
import { SubmitResult } from './SubmitResult';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { useAssignmentQuery } from '../../hooks/assignments';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useServices, useUserRuntime } from '../../hooks/runtime';
import { useSubmissionQuery, useSubmitMutation } from '../../hooks/submissions';
import type { ScreenProps } from '../../types/navigation';

export function SubmissionEditorScreen({
  route: { params },
}: ScreenProps<'SubmissionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { preferencesStore } = useUserRuntime();
  const { recordId, needsRemoteRecord } = useEditorRecord(params);
  const assignmentQuery = useAssignmentQuery(recordId);
  const assignment = assignmentQuery.data;
  const submissionId = assignment?.studentStatuses[0].submissionId ?? null;
  const submissionQuery = useSubmissionQuery(submissionId);
  const submitMutation = useSubmitMutation(recordId);

  function startSubmit(): void {
    // The editor unmounts without navigating, so it does not clear this itself.
    preferencesStore.setState({ openDraftId: null });
    submitMutation.mutate(undefined, { onSuccess: () => system.playHaptic('success') });
  }

  if (!assignment)
    return <EditorFallback title={t('draftKinds.submission')} query={assignmentQuery} />;
  if (!submitMutation.isIdle)
    return <SubmitResult title={assignment.title} mutation={submitMutation} />;
  if (needsRemoteRecord && submissionId && !submissionQuery.data) {
    return <EditorFallback title={assignment.title} query={submissionQuery} />;
  }
  return (
    <SubmissionEditor
      assignment={assignment}
      submission={submissionQuery.data}
      onSubmit={startSubmit}
    />
  );
}
