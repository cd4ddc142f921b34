import {
  goalAreaNameSchema,
  MAX_GOAL_LABEL_LENGTH,
  MAX_GOALS_PER_BATCH,
  type LinkedGoal,
} from '@kvist/contract/goals';
import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { GoalList } from '../../components/goals/GoalList';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { Section } from '../../components/ui/Section';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useFeedback } from '../../hooks/feedback';
import { GOALS_PATH, useDeleteGoalMutation, useGoalsQuery, useGoalText } from '../../hooks/goals';
import type { ScreenProps } from '../../types/navigation';
import { parseGoalLines } from '../../utils/goals';

const goalFormSchema = z.object({
  area: goalAreaNameSchema,
  text: z
    .string()
    .refine(text => parseGoalLines(text).length > 0, { params: { errorCode: 'no_goal_lines' } })
    .refine(text => parseGoalLines(text).length <= MAX_GOALS_PER_BATCH, {
      params: { errorCode: 'too_many_goal_lines' },
    })
    .refine(text => parseGoalLines(text).every(label => label.length <= MAX_GOAL_LABEL_LENGTH), {
      params: { errorCode: 'goal_line_too_long' },
    }),
});

function OwnGoals({ goals }: { goals: LinkedGoal[] }): ReactElement | null {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const deleteMutation = useDeleteGoalMutation();

  async function deleteGoal(goal: LinkedGoal): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.deleteQuestion'),
      message: t('goals.deleteMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(goal.id);
  }

  if (goals.length === 0) return null;
  return (
    <Section title={t('goals.own')}>
      <GoalList
        goals={goals}
        renderAction={goal => (
          <IconButton
            icon={Trash}
            label={t('goals.delete', { label: goal.label })}
            onPress={() => deleteGoal(goal)}
          />
        )}
      />
    </Section>
  );
}

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { getAreaName } = useGoalText();
  const { data: goals = [] } = useGoalsQuery();
  const { recordId } = useEditorRecord(route.params);
  const editor = useDraftEditor({
    recordId,
    kind: 'goals',
    editorRoute: { name: 'GoalEditor', params: { recordId } },
    schema: goalFormSchema,
    getSummary: ({ text }) => parseGoalLines(text).join(', '),
    initial: { values: { area: '', text: '' } },
  });
  const { control } = editor.form;
  const { field: areaField } = useController({ control, name: 'area' });

  async function submitGoals(): Promise<void> {
    const isQueued = await editor.submit({
      isDequeuedForEdit: true,
      buildRequest: ({ id, values: { area, text } }) => ({
        method: 'post',
        path: `${GOALS_PATH}/batch`,
        body: { id, area, goals: parseGoalLines(text).map(label => ({ id: randomUUID(), label })) },
      }),
    });
    if (!isQueued) return;
    showSuccess(t('goals.saved'));
    navigation.goBack();
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('goals.add')}
      footer={<Button label={t('goals.save')} onPress={submitGoals} className="grow" />}
    >
      <FormTextField control={control} name="area" label={t('goals.area')} />
      <ChipRow>
        {uniqBy(goals, goal => goal.area).map(goal => (
          <Chip
            key={goal.area}
            label={getAreaName(goal)}
            isSelected={goal.area === areaField.value}
            onPress={() => areaField.onChange(goal.area)}
          />
        ))}
      </ChipRow>
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('goals.lines')}
        hint={t('goals.linesHint')}
      />
      <OwnGoals goals={goals.filter(goal => goal.canDelete)} />
    </EditorScreen>
  );
}
