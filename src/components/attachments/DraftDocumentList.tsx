import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditorAttachments, type DraftEditorBase } from '../../hooks/draftEditor';
import { isImage, toDocumentReference } from '../../utils/attachments';
import { DocumentRow } from '../media/DocumentRow';
import { IconButton } from '../ui/IconButton';
import { RowGroup } from '../ui/RowGroup';

export function DraftDocumentList({ editor }: { editor: DraftEditorBase }): ReactElement | null {
  const { t } = useTranslation();
  const documents = useEditorAttachments(editor).filter(attachment => !isImage(attachment));
  if (documents.length === 0) return null;
  return (
    <RowGroup>
      {documents.map(document => (
        <View key={document.id} className="flex-row items-center pr-2">
          <View className="flex-1">
            <DocumentRow document={toDocumentReference(document)} hasChevron={false} />
          </View>
          <IconButton
            icon={X}
            label={t('attachments.removeFile', { fileName: document.fileName })}
            onPress={() =>
              editor.updateAttachments(items => items.filter(item => item.id !== document.id))
            }
          />
        </View>
      ))}
    </RowGroup>
  );
}
