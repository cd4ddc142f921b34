import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoTile } from './PhotoTile';
import type { UnassignedPhotoSelection } from '../../hooks/unassignedPhotos';
import { QueryList } from '../ui/QueryList';

interface UnassignedMediaGridProps {
  selection: UnassignedPhotoSelection;
  header?: ReactElement;
}

export function UnassignedMediaGrid({ selection, header }: UnassignedMediaGridProps): ReactElement {
  const { t } = useTranslation();
  const { query, pendingRecords, photos, selectedPhotos, togglePhoto } = selection;

  return (
    <QueryList
      query={query}
      items={photos}
      columnCount={3}
      skeletonShape="photoCards"
      header={header}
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
          isSelected={selectedPhotos.includes(photo)}
          onPress={() => togglePhoto(photo.id)}
        />
      )}
    />
  );
}
