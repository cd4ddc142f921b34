import { assessmentBatchFormSchema } from '@kvist/contract/assessments';
import type { Criterion } from '@kvist/contract/matrices';
import type { GroupChild } from '@kvist/contract/people';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MatrixCell } from '../../components/assessments/MatrixCell';
import { MatrixView } from '../../components/assessments/MatrixView';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { ASSESSMENTS_PATH } from '../../hooks/assessments';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useClassOverviewQuery, useMatrixQuery } from '../../hooks/matrices';
import { useScope } from '../../hooks/scope';
import type { ScreenParams, ScreenProps } from '../../types/navigation';
import { AppError } from '../../utils/errors';
import { toggleMark } from '../../utils/marks';

interface ClassAssessmentEditorProps {
  params: ScreenParams['ClassAssessmentEditor'];
  criterion: Criterion;
  matrixVersion: number;
}

function ClassAssessmentEditor({
  params,
  criterion,
  matrixVersion,
}: ClassAssessmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { groupId, matrixId, criterionId } = params;
  const { recordId } = useEditorRecord(params);
  const exitEditor = useExitEditor();
  const students = useScope().groups.find(({ id }) => id === groupId)?.children ?? [];
  const overview = useClassOverviewQuery(matrixId, groupId).data;
  const editor = useDraftEditor({
    recordId,
    kind: 'assessment',
    editorRoute: { name: 'ClassAssessmentEditor', params: { ...params, recordId } },
    schema: assessmentBatchFormSchema,
    initial: { values: { levelIndexes: {} } },
    getSummary: () => criterion.text,
  });
  const { field } = useController({ control: editor.form.control, name: 'levelIndexes' });
  const levelIndexes = field.value;
  const markedStudents = students.filter(({ id }) => id in levelIndexes);

  async function submitBatch(): Promise<void> {
    const entries = markedStudents.map(({ id }) => [id, levelIndexes[id]]);
    const body = {
      id: recordId,
      matrixId,
      matrixVersion,
      criterionId,
      levelIndexes: Object.fromEntries(entries),
    };
    const isQueued = await editor.submit({
      isDequeuedForEdit: true,
      buildRequest: () => ({ method: 'post', path: `${ASSESSMENTS_PATH}/batch`, body }),
    });
    if (isQueued) exitEditor(t('assessments.saved'));
  }

  function renderStudent({ id, displayName }: GroupChild): ReactElement {
    const previousLevelIndex = overview?.find(row => row.id === id)?.marks[criterionId];
    return (
      <View key={id} className="flex-row flex-wrap items-center gap-2 px-3.5 py-2.5">
        <View className="min-w-32 flex-1">
          <AppText variant="strong">{displayName}</AppText>
          {previousLevelIndex !== undefined && (
            <AppText variant="small" color="muted">
              {t('assessments.previousLevel', { number: previousLevelIndex + 1 })}
            </AppText>
          )}
        </View>
        <View className="flex-row gap-1.5">
          {criterion.levels.map((_, levelIndex) => (
            <MatrixCell
              key={levelIndex}
              label={`${displayName}, ${t('matrices.level', { number: levelIndex + 1 })}`}
              levelIndex={levelIndex}
              isMarked={levelIndexes[id] === levelIndex}
              isPrevious={previousLevelIndex === levelIndex}
              onPress={() => field.onChange(toggleMark(levelIndexes, id, levelIndex))}
              className="min-w-[46px]"
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('assessments.assessClass')}
      footer={
        <Button
          icon={Check}
          label={t('assessments.saveCount', { count: markedStudents.length })}
          isDisabled={markedStudents.length === 0}
          onPress={submitBatch}
          className="grow"
        />
      }
    >
      <MatrixView criteria={[criterion]} />
      <RowGroup>{students.map(renderStudent)}</RowGroup>
      <AppText variant="small" color="muted">
        {t('assessments.audience')}
      </AppText>
    </EditorScreen>
  );
}

export function ClassAssessmentEditorScreen({
  route: { params },
}: ScreenProps<'ClassAssessmentEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useMatrixQuery(params.matrixId);
  const criterion = query.data?.criteria.find(({ id }) => id === params.criterionId);
  if (query.data && criterion) {
    return (
      <ClassAssessmentEditor
        params={params}
        criterion={criterion}
        matrixVersion={query.data.version}
      />
    );
  }
  const error = query.data
    ? new AppError(
        'not_found',
        `criterionId (${params.criterionId}) is no longer in the matrix`,
        404
      )
    : query.error;
  return <EditorFallback title={t('assessments.assessClass')} query={{ ...query, error }} />;
}
