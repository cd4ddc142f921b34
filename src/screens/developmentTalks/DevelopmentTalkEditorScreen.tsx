import { developmentTalkBatchFormSchema } from '@kvist/contract/developmentTalks';
import { randomUUID } from 'expo-crypto';
import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QuestionListField } from './QuestionListField';
import { ChildSelectField } from '../../components/people/ChildSelectField';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { Section } from '../../components/ui/Section';
import { TALKS_PATH } from '../../hooks/developmentTalks';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useStaffChildren } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

const DEFAULT_QUESTION_KEYS = [
  'wellbeing',
  'interests',
  'relationships',
  'support',
  'other',
] as const;

/** Creates one talk for each selected child. */
export function DevelopmentTalkEditorScreen({
  route: { params },
}: ScreenProps<'DevelopmentTalkEditor'>): ReactElement {
  const { t } = useTranslation();
  const { school, group } = useScope();
  const exitEditor = useExitEditor();
  const staffChildren = useStaffChildren();
  const { recordId } = useEditorRecord(params);
  const editor = useDraftEditor({
    recordId,
    kind: 'developmentTalk',
    editorRoute: { name: 'DevelopmentTalkEditor', params: { recordId } },
    schema: developmentTalkBatchFormSchema,
    getSummary: ({ studentIds }) => t('talks.count', { count: studentIds.length }),
    initial: {
      values: {
        studentIds: params.studentId ? [params.studentId] : [],
        questions: DEFAULT_QUESTION_KEYS.map(key => ({
          id: randomUUID(),
          text: t(`talks.defaultQuestions.${school.kind}.${key}`),
        })),
      },
    },
  });
  const { control } = editor.form;
  const { field, fieldState } = useController({ control, name: 'studentIds' });
  const groupChildIds = group?.children?.map(child => child.id) ?? [];

  async function submitTalks(): Promise<void> {
    const isQueued = await editor.submit({
      isDequeuedForEdit: true,
      buildRequest: ({ id, values }) => ({
        method: 'post',
        path: `${TALKS_PATH}/batch`,
        body: { id, ...values },
      }),
    });
    if (!isQueued) return;
    exitEditor(t('talks.queued'));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('talks.new')}
      footer={
        <Button
          icon={Send}
          label={
            field.value.length > 1
              ? t('talks.createMany', { talkCount: field.value.length })
              : t('talks.create')
          }
          onPress={submitTalks}
          className="grow"
        />
      }
    >
      <ChildSelectField
        title={t(`talks.participants.${school.kind}`)}
        options={staffChildren}
        selectedIds={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.invalid ? t('talks.selectSomeone') : undefined} />
      {field.value.length === 0 && groupChildIds.length > 1 && (
        <Button
          variant="outline"
          size="small"
          icon={Users}
          label={t('talks.wholeGroup', { name: group?.name })}
          onPress={() => field.onChange(groupChildIds)}
          className="self-start"
        />
      )}
      <Section title={t('talks.questions')}>
        <AppText variant="small" color="muted">
          {t(`talks.questionsHint.${school.kind}`)}
        </AppText>
        <QuestionListField control={control} />
      </Section>
    </EditorScreen>
  );
}
