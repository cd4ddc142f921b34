import { compact, partition } from 'es-toolkit/array';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentIcon } from '../../components/documents/DocumentIcon';
import { Photo } from '../../components/media/Photo';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { useFormatters } from '../../hooks/format';
import { translateErrorCode } from '../../i18n/translateErrorCode';
import type { SharedItem } from '../../types/shares';
import { isImage } from '../../utils/attachments';

export function SharedItemsPreview({ items }: { items: SharedItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const [photos, documents] = partition(compact(items.map(item => item.attachment)), isImage);
  const text = compact(items.map(item => item.text)).join('\n');
  const rejectionLines = compact(items.map(item => item.rejectedFile)).map(
    ({ fileName, errorCode }) => `${fileName}: ${translateErrorCode(t, errorCode)}`
  );

  return (
    <>
      {photos.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('shares.photoCount', { count: photos.length })}
          className="flex-row flex-wrap gap-2"
        >
          {photos.map(photo => (
            <Photo key={photo.id} photo={photo} className="h-20 w-20 rounded-control" />
          ))}
        </View>
      )}
      {documents.length > 0 && (
        <RowGroup>
          {documents.map(({ id, fileName, bytes, localFile }) => (
            <ListRow
              key={id}
              title={fileName}
              subtitle={formatBytes(bytes)}
              leading={<DocumentIcon fileName={fileName} mime={localFile?.mime} />}
            />
          ))}
        </RowGroup>
      )}
      {text !== '' && (
        <Card className="p-3.5">
          <AppText numberOfLines={4}>{text}</AppText>
        </Card>
      )}
      {rejectionLines.length > 0 && (
        <Notice tone="danger" icon={CircleAlert} message={rejectionLines.join('\n')} />
      )}
    </>
  );
}
