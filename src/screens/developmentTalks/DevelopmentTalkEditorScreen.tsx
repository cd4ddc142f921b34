import { hasBeenHeld, developmentTalkBatchFormSchema } from '@kvist/contract/developmentTalks';
import { partition } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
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
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { TALKS_PATH, useDevelopmentTalksQuery } from '../../hooks/developmentTalks';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useFormatters } from '../../hooks/format';
import { useStaffChildren } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';
import { getFirstName } from '../../utils/names';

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
  const { formatList } = useFormatters();
  const upcomingTalks = useDevelopmentTalksQuery().data?.filter(talk => !hasBeenHeld(talk)) ?? [];
  const [childrenWithTalk, childrenWithoutTalk] = partition(group?.children ?? [], child =>
    upcomingTalks.some(talk => talk.studentId === child.id)
  );
  const duplicateNames = childrenWithTalk
    .filter(child => field.value.includes(child.id))
    .map(child => getFirstName(child.displayName));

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
      {field.value.length === 0 && childrenWithoutTalk.length > 1 && (
        <Button
          variant="outline"
          size="small"
          icon={Users}
          label={
            childrenWithTalk.length > 0
              ? t('talks.allWithoutTalk')
              : t('talks.wholeGroup', { name: group?.name })
          }
          onPress={() => field.onChange(childrenWithoutTalk.map(child => child.id))}
          className="self-start"
        />
      )}
      {duplicateNames.length > 0 && (
        <Notice
          icon={CalendarCheck}
          message={t('talks.hasUpcomingTalk', { names: formatList(duplicateNames) })}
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
