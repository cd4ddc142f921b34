import type { Media } from '@kvist/contract/media';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/format';
import { useOpenDocumentMutation } from '../../hooks/media';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

/** Every attached document is shown and opened through this row. */
export function DocumentRow({ document }: { document: Media }): ReactElement {
  const { formatBytes } = useFormatters();
  const openMutation = useOpenDocumentMutation();
  return (
    <ListRow
      title={document.fileName}
      subtitle={formatBytes(document.bytes)}
      leading={<IconTile icon={FileText} tone="secondary" />}
      trailing={openMutation.isPending ? <Spinner /> : undefined}
      onPress={() => openMutation.mutate(document)}
    />
  );
}
