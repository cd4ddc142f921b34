import type { Media } from '@kvist/contract/media';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoTile } from './PhotoTile';
import { useUnassignedMediaQuery } from '../../hooks/media';
import { usePendingRecords } from '../../hooks/syncQueue';
import { PendingRecordList } from '../sync/PendingRecordList';
import { QueryList } from '../ui/QueryList';

interface UnassignedMediaGridProps {
  groupId: string;
  selected: Media[];
  maxSelectedCount: number;
  onChange: (selected: Media[]) => void;
}

export function UnassignedMediaGrid({
  groupId,
  selected,
  maxSelectedCount,
  onChange,
}: UnassignedMediaGridProps): ReactElement {
  const { t } = useTranslation();
  const query = useUnassignedMediaQuery(groupId);
  const pendingRecords = usePendingRecords('unassignedMedia');
  const isSelected = (photo: Media): boolean => selected.some(({ id }) => id === photo.id);

  function togglePhoto(photo: Media): void {
    if (isSelected(photo)) onChange(selected.filter(({ id }) => id !== photo.id));
    else if (selected.length < maxSelectedCount) onChange([...selected, photo]);
  }

  return (
    <QueryList
      query={query}
      items={query.data}
      columnCount={3}
      skeletonShape="photoCards"
      header={<PendingRecordList records={pendingRecords} />}
      emptyState={
        pendingRecords.length > 0
          ? undefined
          : {
              icon: Images,
              title: t('unassignedMedia.empty'),
              message: t('unassignedMedia.emptyMessage'),
            }
      }
      renderItem={(photo, index) => (
        <PhotoTile
          photo={photo}
          index={index}
          isSelected={isSelected(photo)}
          onPress={() => togglePhoto(photo)}
        />
      )}
    />
  );
}
