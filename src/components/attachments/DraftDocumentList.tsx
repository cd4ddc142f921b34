import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorAttachments, type DraftEditorBase } from '../../hooks/draftEditor';
import { useFormatters } from '../../hooks/format';
import { isImage } from '../../utils/attachments';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

export function DraftDocumentList({ editor }: { editor: DraftEditorBase }): ReactElement | null {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const documents = useEditorAttachments(editor).filter(attachment => !isImage(attachment));
  if (documents.length === 0) return null;
  return (
    <RowGroup>
      {documents.map(({ id, fileName, bytes }) => (
        <ListRow
          key={id}
          title={fileName}
          subtitle={formatBytes(bytes)}
          leading={<IconTile icon={FileText} tone="secondary" />}
          trailing={
            <IconButton
              icon={X}
              label={t('attachments.removeFile', { fileName })}
              onPress={() =>
                editor.updateAttachments(items => items.filter(item => item.id !== id))
              }
            />
          }
        />
      ))}
    </RowGroup>
  );
}
