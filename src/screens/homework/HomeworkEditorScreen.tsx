import { homeworkSchema } from '@kvist/contract/homework';
import { homeworkFormSchema, type Homework } from '@kvist/contract/homework';
import { createRichText } from '@kvist/contract/richText';
import { addDaysToDate, toSchoolDate } from '@kvist/contract/time';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubjectField } from './SubjectField';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { GroupField } from '../../components/groupMaterial/GroupField';
import { RichTextField } from '../../components/richText/RichTextField';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DateTimeRow } from '../../components/ui/DateTimeRow';
import { FormTextField } from '../../components/ui/FormTextField';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import { useDraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';
import { useEditorRecord } from '../../hooks/editorRecord';
import { HOMEWORK_PATH, useHomeworkQuery } from '../../hooks/homework';
import { useScope } from '../../hooks/scope';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenProps } from '../../types/navigation';
import { toAttachmentDetails } from '../../utils/attachments';

const DEFAULT_DAYS_UNTIL_DUE = 7;

interface HomeworkEditorProps {
  recordId: string;
  /** The server's version, when the homework exists there. */
  homework: Homework | undefined;
}

function HomeworkEditor({ recordId, homework }: HomeworkEditorProps): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const exitEditor = useExitEditor();
  const editor = useDraftEditor({
    recordId,
    kind: 'homework',
    editorRoute: { name: 'HomeworkEditor', params: { recordId } },
    schema: homeworkFormSchema,
    getSummary: values => values.title,
    initial: {
      record: homework,
      media: homework?.media,
      values: {
        groupId: homework?.groupId ?? group?.id ?? '',
        title: homework?.title ?? '',
        subject: homework?.subject ?? '',
        body: homework?.body ?? createRichText(''),
        dueDate:
          homework?.dueDate ?? addDaysToDate(toSchoolDate(new Date()), DEFAULT_DAYS_UNTIL_DUE),
      },
    },
  });
  const { control } = editor.form;
  const picker = useAttachmentPicker(editor);

  async function submitHomework(): Promise<void> {
    const isQueued = await editor.submit({
      buildRequest({ id, values, attachments, baseVersion }) {
        const mediaIds = attachments.map(attachment => attachment.id);
        const fields = { ...values, ...toAttachmentDetails(attachments), id, mediaIds };
        return buildRecordRequest(HOMEWORK_PATH, fields, baseVersion);
      },
    });
    if (!isQueued) return;
    exitEditor(t(homework ? 'drafts.changesQueuedToast' : 'homework.queued'));
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(homework ? 'homework.edit' : 'homework.new')}
      footer={
        <Button
          icon={Send}
          label={t(homework ? 'common.saveChanges' : 'common.publish')}
          onPress={submitHomework}
          className="grow"
        />
      }
    >
      <GroupField control={control} fixedGroupId={homework?.groupId} />
      <Card className="px-3.5 pt-1">
        <FormTextField control={control} name="title" label={t('common.title')} variant="title" />
        <RichTextField
          editor={editor}
          name="body"
          label={t('common.text')}
          placeholder={t('homework.bodyPlaceholder')}
        />
      </Card>
      <AttachmentField picker={picker} />
      <Card>
        <Controller
          control={control}
          name="dueDate"
          render={({ field, fieldState }) => (
            <DateTimeRow
              title={t('homework.dueDate')}
              mode="date"
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </Card>
      <SubjectField form={editor.form} />
    </EditorScreen>
  );
}

export function HomeworkEditorScreen({ route }: ScreenProps<'HomeworkEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(route.params, homeworkSchema);
  const query = useHomeworkQuery(recordId, needsRemoteRecord);
  if (needsRemoteRecord && !query.data)
    return <EditorFallback title={t('homework.edit')} query={query} />;
  return <HomeworkEditor recordId={recordId} homework={query.data ?? baseRecord} />;
}
