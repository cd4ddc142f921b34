import type { Media } from '@kvist/contract/media';
import { clsx } from 'clsx';
import { partition } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DocumentRow } from './DocumentRow';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { PrintPhotoButton } from './PrintPhotoButton';
import { isImage } from '../../utils/attachments';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';

interface MediaGalleryProps {
  media: Media[];
  /** Shows whole pages, and offers Print. Photos of children are printed only through exports that filter them. */
  isSchoolWork?: boolean;
}

/** All attachments of a record: photos that open in the viewer, then documents. */
export function MediaGallery({ media, isSchoolWork }: MediaGalleryProps): ReactElement | null {
  const [viewerIndex, setViewerIndex] = useState<number>();
  const [photos, documents] = partition(media, isImage);
  if (media.length === 0) return null;

  return (
    <View className="gap-3">
      {photos.length > 0 && (
        <View className="-m-1 flex-row flex-wrap">
          {photos.map((photo, index) => {
            // With an odd number of photos the first spans both columns, so that no gap is left.
            const isWide = index === 0 && photos.length % 2 === 1;
            const landscapeClass = isWide && !isSchoolWork ? 'aspect-[1.6]' : 'aspect-[1.33]';
            const { width = 0, height = 0 } = photo;
            return (
              <View key={photo.id} className={clsx('gap-1 p-1', isWide ? 'w-full' : 'w-1/2')}>
                <PhotoTile
                  photo={photo}
                  index={index}
                  isUncropped={isSchoolWork}
                  className={isSchoolWork && height > width ? 'aspect-[0.75]' : landscapeClass}
                  onPress={() => setViewerIndex(index)}
                />
                {photo.caption ? (
                  <AppText variant="small" color="muted">
                    {photo.caption}
                  </AppText>
                ) : null}
              </View>
            );
          })}
        </View>
      )}
      {documents.length > 0 && (
        <RowGroup>
          {documents.map(document => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </RowGroup>
      )}
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          renderAction={photo => isSchoolWork && <PrintPhotoButton photo={photo} />}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}
