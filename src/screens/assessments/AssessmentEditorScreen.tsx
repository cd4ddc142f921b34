import { feedbackFormSchema, hasFeedback } from '@kvist/contract/assessments';
import type { Matrix } from '@kvist/contract/matrices';
import { compact } from 'es-toolkit/array';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackFields } from '../../components/assessments/FeedbackFields';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { ASSESSMENTS_PATH } from '../../hooks/assessments';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useLatestMarks, useMatrixQuery } from '../../hooks/matrices';
import { useStaffChildren } from '../../hooks/people';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenParams, ScreenProps } from '../../types/navigation';
import { pickValidMarks } from '../../utils/marks';

interface AssessmentEditorProps {
  params: ScreenParams['AssessmentEditor'];
  matrix: Matrix;
}

function AssessmentEditor({ params, matrix }: AssessmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { groupId, studentId, matrixId } = params;
  const { recordId } = useEditorRecord(params);
  const exitEditor = useExitEditor();
  const studentName = useStaffChildren().find(({ id }) => id === studentId)?.displayName;
  const previousMarks = useLatestMarks(matrixId, groupId, studentId);
  const editor = useDraftEditor({
    recordId,
    kind: 'assessment',
    editorRoute: { name: 'AssessmentEditor', params: { ...params, recordId } },
    schema: feedbackFormSchema,
    initial: { values: { marks: {}, comment: '' } },
    getSummary: () => compact([studentName, matrix.subject]).join(' · '),
  });

  async function submitAssessment(): Promise<void> {
    const isQueued = await editor.submit({
      confirmSubmit({ values }) {
        if (!hasFeedback(values))
          editor.form.setError('comment', { message: t('errors.empty_assessment') });
        return hasFeedback(values);
      },
      buildRequest({ id, values: { marks, comment }, baseVersion }) {
        const fields = {
          id,
          studentId,
          matrixId,
          matrixVersion: matrix.version,
          comment,
          marks: pickValidMarks(marks, matrix.criteria),
          isFormative: true,
        };
        return buildRecordRequest(ASSESSMENTS_PATH, fields, baseVersion);
      },
    });
    if (isQueued) exitEditor(t('assessments.saved'));
  }

  return (
    <EditorScreen
      editor={editor}
      title={studentName ?? t('assessments.new')}
      footer={
        <Button
          icon={Check}
          label={t('assessments.save')}
          onPress={submitAssessment}
          className="grow"
        />
      }
    >
      <Section title={compact([matrix.subject, matrix.title]).join(' · ')} />
      <FeedbackFields
        control={editor.form.control}
        criteria={matrix.criteria}
        previousMarks={previousMarks}
      />
      <AppText variant="small" color="muted">
        {t('assessments.audience')}
      </AppText>
    </EditorScreen>
  );
}

export function AssessmentEditorScreen({
  route: { params },
}: ScreenProps<'AssessmentEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useMatrixQuery(params.matrixId);
  if (!query.data) return <EditorFallback title={t('assessments.new')} query={query} />;
  return <AssessmentEditor params={params} matrix={query.data} />;
}
