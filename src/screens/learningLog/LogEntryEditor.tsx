import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEntryOptions } from './LogEntryOptions';
import { LogOwnerFields } from './LogOwnerFields';
import { useLogEntryEditor, type LogEntryEditorProps } from './useLogEntryEditor';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { RichTextField } from '../../components/richText/RichTextField';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { PublishButtons } from '../../components/sync/PublishButtons';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';

export function LogEntryEditor(props: LogEntryEditorProps): ReactElement {
  const { t } = useTranslation();
  const { entry, initialAttachments } = props;
  const { editor, submitEntry } = useLogEntryEditor(props);
  const picker = useAttachmentPicker(editor);
  const { control } = editor.form;
  const isPublished = entry?.status === 'published';
  const saveLabel = t(
    entry?.isAwaitingApproval ? 'learningLog.approval.saveAndApprove' : 'common.saveChanges'
  );

  const applyParams = useEffectEvent(() => {
    if (props.startsWithCamera) void picker.openCamera();
    if (initialAttachments) picker.addAttachments(initialAttachments);
  });
  useEffect(() => applyParams(), []);

  return (
    <EditorScreen
      editor={editor}
      title={t(entry ? 'learningLog.editEntry' : 'learningLog.newEntry')}
      footer={
        <PublishButtons
          isPublished={isPublished}
          label={isPublished ? saveLabel : undefined}
          onSubmit={submitEntry}
        />
      }
    >
      <LogOwnerFields editor={editor} otherCopyCount={entry?.otherCopyCount ?? 0} />
      <AttachmentField picker={picker} />
      <Card className="px-3.5 pt-1">
        <FormTextField control={control} name="title" label={t('common.title')} variant="title" />
        <RichTextField
          editor={editor}
          name="body"
          label={t('common.text')}
          placeholder={t('learningLog.bodyPlaceholder')}
        />
      </Card>
      <LogEntryOptions control={control} entry={entry} />
    </EditorScreen>
  );
}
