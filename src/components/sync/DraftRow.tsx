import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Draft } from '../../types/sync';
import { isImage } from '../../utils/attachments';
import { Photo } from '../media/Photo';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface DraftRowProps extends Pick<ListRowProps, 'trailing' | 'children'> {
  draft: Draft<unknown>;
  status: string;
}

export function DraftRow({ draft, status, ...rowProps }: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const photos = draft.attachments.filter(isImage);
  return (
    <ListRow
      {...rowProps}
      title={draft.summary || t(`draftKinds.${draft.kind}`)}
      subtitle={
        photos.length > 0
          ? `${t('media.photoCount', { count: photos.length })} · ${status}`
          : status
      }
      leading={
        photos.length > 0 ? (
          <Photo photo={photos[0]} className="h-[52px] w-[52px] rounded-lg" />
        ) : (
          <IconTile icon={FilePen} tone="warning" />
        )
      }
    />
  );
}
