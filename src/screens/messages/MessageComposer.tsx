import { messageFormSchema } from '@kvist/contract/messages';
import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildSendRequest } from './buildSendRequest';
import { AttachmentSheet } from '../../components/attachments/AttachmentSheet';
import { DraftDocumentList } from '../../components/attachments/DraftDocumentList';
import { ImportStatus } from '../../components/attachments/ImportStatus';
import { PhotoStrip } from '../../components/attachments/PhotoStrip';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import { useLatestDraftId } from '../../hooks/draftActions';
import { useDraftEditor, useEditorAttachments } from '../../hooks/draftEditor';
import { useIsTablet } from '../../hooks/layout';
import { MESSAGES_PATH } from '../../hooks/messages';
import { isImage } from '../../utils/attachments';

interface MessageEditorProps {
  messageId: string;
  threadId: string;
  autoFocus: boolean;
  onQueued: () => void;
}

function MessageEditor({
  messageId,
  threadId,
  autoFocus,
  onQueued,
}: MessageEditorProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const editor = useDraftEditor({
    recordId: messageId,
    kind: 'message',
    editorRoute: { name: 'Messages', params: { selectedId: threadId } },
    schema: messageFormSchema,
    initial: { values: { threadId, body: '' } },
    getSummary: values => values.body,
  });
  const picker = useAttachmentPicker(editor);
  const hasPhotos = useEditorAttachments(editor).some(isImage);

  async function submitMessage(): Promise<void> {
    const isQueued = await editor.submit({
      orderingKey: threadId,
      isDequeuedForEdit: true,
      confirmSubmit: ({ values, attachments }) => values.body !== '' || attachments.length > 0,
      buildRequest: draft => buildSendRequest(MESSAGES_PATH, draft),
    });
    if (isQueued) onQueued();
  }

  return (
    <View className="gap-2">
      {hasPhotos && <PhotoStrip editor={editor} />}
      <DraftDocumentList editor={editor} />
      <ImportStatus picker={picker} />
      <View className="flex-row items-start gap-2">
        <IconButton
          icon={Paperclip}
          variant="surface"
          label={t('messages.attach')}
          onPress={picker.openSources}
        />
        {isTablet && (
          <IconButton
            icon={Camera}
            variant="surface"
            label={t('attachments.takePhoto')}
            onPress={picker.openCamera}
          />
        )}
        <FormTextField
          control={editor.form.control}
          name="body"
          label={t('messages.write')}
          variant="compact"
          multiline
          autoFocus={autoFocus}
          className="flex-1"
        />
        <IconButton
          icon={Send}
          variant="primary"
          label={t('messages.send')}
          onPress={submitMessage}
        />
      </View>
      <AttachmentSheet picker={picker} />
    </View>
  );
}

/** Continues the thread's stored draft, or starts a new message. */
export function MessageComposer({ threadId }: { threadId: string }): ReactElement {
  const [nextMessage, setNextMessage] = useState(() => ({ id: randomUUID(), autoFocus: false }));
  const draftId = useLatestDraftId(
    ({ kind, values }) => kind === 'message' && values.threadId === threadId
  );
  const messageId = draftId ?? nextMessage.id;

  return (
    <MessageEditor
      key={messageId}
      messageId={messageId}
      threadId={threadId}
      autoFocus={nextMessage.autoFocus}
      onQueued={() => setNextMessage({ id: randomUUID(), autoFocus: true })}
    />
  );
}
