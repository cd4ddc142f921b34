import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import type { DocumentReference } from '../../types/screenParams/documents';
import { DocumentIcon } from '../documents/DocumentIcon';
import { ListRow } from '../ui/ListRow';

interface DocumentRowProps {
  document: DocumentReference;
  hasChevron?: boolean;
}

/** Every attached document is shown and opened through this row. */
export function DocumentRow({ document, hasChevron = true }: DocumentRowProps): ReactElement {
  const { formatBytes } = useFormatters();
  const openScreen = useOpenScreen();
  const { id, fileName, mime, bytes, relativePath } = document;
  return (
    <ListRow
      title={fileName}
      subtitle={formatBytes(bytes)}
      leading={<DocumentIcon fileName={fileName} mime={mime} />}
      trailing={hasChevron ? undefined : null}
      onPress={() => openScreen('DocumentViewer', { id, fileName, mime, bytes, relativePath })}
    />
  );
}
