import { feedbackFormSchema, type Assessment } from '@kvist/contract/assessments';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackFields } from '../../components/assessments/FeedbackFields';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Button } from '../../components/ui/Button';
import { ASSESSMENTS_PATH, useAssessmentQuery } from '../../hooks/assessments';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenProps } from '../../types/navigation';

function AssessmentCorrection({ assessment }: { assessment: Assessment }): ReactElement {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const { id, marks, comment, version, criteria, previousMarks } = assessment;
  const editor = useDraftEditor({
    recordId: id,
    kind: 'assessment',
    editorRoute: { name: 'AssessmentCorrection', params: { recordId: id } },
    schema: feedbackFormSchema,
    initial: { values: { marks, comment }, record: { version } },
    getSummary: () => assessment.title || assessment.subject,
  });

  async function submitCorrection(): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest: ({ values, baseVersion }) =>
        buildRecordRequest(ASSESSMENTS_PATH, { id, ...values }, baseVersion),
    });
    if (isQueued) exitEditor(t('assessments.saved'));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('assessments.correct')}
      footer={
        <Button
          icon={Check}
          label={t('common.saveChanges')}
          onPress={submitCorrection}
          className="grow"
        />
      }
    >
      <FeedbackFields
        control={editor.form.control}
        criteria={criteria}
        previousMarks={previousMarks}
      />
    </EditorScreen>
  );
}

export function AssessmentCorrectionScreen({
  route,
}: ScreenProps<'AssessmentCorrection'>): ReactElement {
  const { t } = useTranslation();
  // A cached copy can predate the previous correction, which would end in a version conflict.
  const query = useAssessmentQuery(route.params.recordId, { isCached: false });
  if (!query.data) return <EditorFallback title={t('assessments.correct')} query={query} />;
  return <AssessmentCorrection assessment={query.data} />;
}
