import { isRichTextEmpty } from '@kvist/contract/richText';
import { weeklyLetterSchema } from '@kvist/contract/weeklyLetters';
import type { WeeklyLetter, WeeklyLetterTemplate } from '@kvist/contract/weeklyLetters';
import { union } from 'es-toolkit/array';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ScheduleField } from './ScheduleField';
import { TemplateChips } from './TemplateChips';
import { isPublicationDeferred, useWeeklyLetterEditor } from './useWeeklyLetterEditor';
import { WeekField } from './WeekField';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { GroupField } from '../../components/groupMaterial/GroupField';
import { RichTextField } from '../../components/richText/RichTextField';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { PublishButtons } from '../../components/sync/PublishButtons';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { Section } from '../../components/ui/Section';
import { TextListField } from '../../components/ui/TextListField';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import { useEditorRecord } from '../../hooks/editorRecord';
import { useWeeklyLetterQuery } from '../../hooks/weeklyLetters';
import type { ScreenProps } from '../../types/navigation';
import { toAttachment } from '../../utils/attachments';

interface WeeklyLetterEditorProps {
  recordId: string;
  /** The server's version, when the letter exists there. */
  letter: WeeklyLetter | undefined;
}

function WeeklyLetterEditor({ recordId, letter }: WeeklyLetterEditorProps): ReactElement {
  const { t } = useTranslation();
  const { editor, submitLetter } = useWeeklyLetterEditor(recordId, letter);
  const { control, getValues, setValue } = editor.form;
  const picker = useAttachmentPicker(editor);
  const [appliedSources, setAppliedSources] = useState<WeeklyLetterTemplate['source'][]>([]);
  const isDeferred = isPublicationDeferred(useWatch({ control, name: 'publishAt' }));
  const isVisible = letter?.status === 'published' && !letter.isScheduled;
  const publishLabel = t(isDeferred ? 'weeklyLetters.schedule' : 'common.publish');

  /** Appends the template, so that nothing already written is lost. */
  async function applyTemplate(template: WeeklyLetterTemplate): Promise<void> {
    await editor.flushFields();
    const { body, reminders } = getValues();
    const writtenBlocks = isRichTextEmpty(body) ? [] : body.content;
    setValue('body', { type: 'doc', content: [...writtenBlocks, ...template.body.content] });
    setValue('reminders', union(reminders, template.reminders));
    picker.addAttachments(template.media.map(toAttachment));
    setAppliedSources(sources => [...sources, template.source]);
  }

  const footer = (
    <PublishButtons
      isPublished={isVisible}
      label={isVisible ? undefined : publishLabel}
      icon={isDeferred ? Clock : undefined}
      onSubmit={submitLetter}
    />
  );

  return (
    <EditorScreen
      editor={editor}
      title={t(letter ? 'weeklyLetters.edit' : 'weeklyLetters.new')}
      footer={footer}
    >
      <GroupField control={control} fixedGroupId={isVisible ? letter?.groupId : undefined} />
      <WeekField form={editor.form} />
      {!isVisible && (
        <TemplateChips control={control} appliedSources={appliedSources} onApply={applyTemplate} />
      )}
      <Card className="px-3.5 pt-1">
        <FormTextField control={control} name="title" label={t('common.title')} variant="title" />
        <RichTextField
          // The field reads its document when it mounts.
          key={appliedSources.length}
          editor={editor}
          name="body"
          label={t('common.text')}
          placeholder={t('weeklyLetters.bodyPlaceholder')}
        />
      </Card>
      <AttachmentField picker={picker} />
      <Section title={t('weeklyLetters.reminders')}>
        <Controller
          control={control}
          name="reminders"
          render={({ field }) => (
            <TextListField
              texts={field.value}
              onChange={field.onChange}
              itemLabel={t('weeklyLetters.reminder')}
              addLabel={t('weeklyLetters.addReminder')}
            />
          )}
        />
      </Section>
      {!isVisible && <ScheduleField control={control} />}
    </EditorScreen>
  );
}

export function WeeklyLetterEditorScreen({
  route,
}: ScreenProps<'WeeklyLetterEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(
    route.params,
    weeklyLetterSchema
  );
  const query = useWeeklyLetterQuery(recordId, needsRemoteRecord);
  if (needsRemoteRecord && !query.data)
    return <EditorFallback title={t('weeklyLetters.edit')} query={query} />;
  return <WeeklyLetterEditor recordId={recordId} letter={query.data ?? baseRecord} />;
}
