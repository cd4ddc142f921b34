import Send from 'lucide-react-native/icons/send';
import type { ReactElement, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AttachmentField } from '../../components/attachments/AttachmentField';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { Button } from '../../components/ui/Button';
import { FormTextField } from '../../components/ui/FormTextField';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import type { DraftEditor } from '../../hooks/draftEditor';
import { useExitEditor } from '../../hooks/editorExit';

type ComposeValues = { subject: string; body: string };

interface ComposeScreenProps<Values extends ComposeValues> {
  editor: DraftEditor<Values>;
  title: string;
  /** Resolves to true when the draft was queued. */
  onSubmit: () => Promise<boolean>;
  /** The fields that choose the recipients. */
  children: ReactNode;
}

/** What a new thread and a broadcast share: subject, text, attachments and Send. */
export function ComposeScreen<Values extends ComposeValues>({
  editor,
  title,
  onSubmit,
  children,
}: ComposeScreenProps<Values>): ReactElement {
  const { t } = useTranslation();
  const exitEditor = useExitEditor();
  const picker = useAttachmentPicker(editor);
  const { control } = editor.form;

  async function sendDraft(): Promise<void> {
    if (!(await onSubmit())) return;
    exitEditor(t('messages.queued'), { name: 'Messages', params: {} });
  }

  return (
    <EditorScreen
      editor={editor}
      title={title}
      footer={
        <Button icon={Send} label={t('messages.send')} onPress={sendDraft} className="grow" />
      }
    >
      {children}
      <FormTextField
        control={control}
        name={'subject' as Path<Values>}
        label={t('messages.subject')}
      />
      <FormTextField
        control={control}
        name={'body' as Path<Values>}
        label={t('messages.body')}
        multiline
      />
      <AttachmentField picker={picker} />
    </EditorScreen>
  );
}
