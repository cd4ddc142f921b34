import type { Media } from '@kvist/contract/media';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PhotoTile } from '../../components/media/PhotoTile';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useIsTablet } from '../../hooks/layout';
import {
  useCompletePhotoReviewMutation,
  usePhotosToReviewQuery,
} from '../../hooks/photoPermissions';
import type { ScreenProps } from '../../types/navigation';
import { toggleItem } from '../../utils/arrays';
import { getFirstName } from '../../utils/names';

interface ReviewGridProps {
  childId: string;
  name: string;
  photos: Media[];
}

/** The button comes after the grid, so that no photo is released without having been scrolled past. */
function ReviewGrid({ childId, name, photos }: ReviewGridProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const completeMutation = useCompletePhotoReviewMutation(childId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const reviewedMediaIds = photos.map(photo => photo.id);
  const taggedMediaIds = selectedIds.filter(id => reviewedMediaIds.includes(id));

  return (
    <>
      <Notice icon={EyeOff} message={t('photoReview.instructions', { name })} />
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className={isTablet ? 'w-1/3 p-1' : 'w-1/2 p-1'}>
            <PhotoTile
              photo={photo}
              index={index}
              isUncropped
              isSelected={selectedIds.includes(photo.id)}
              onPress={() => setSelectedIds(toggleItem(selectedIds, photo.id))}
            />
            <View className="absolute bottom-2.5 right-2.5">
              <IconButton
                icon={ZoomIn}
                variant="overlay"
                label={t('photoReview.enlarge', { number: index + 1 })}
                onPress={() => setViewerIndex(index)}
              />
            </View>
          </View>
        ))}
      </View>
      <Button
        label={
          taggedMediaIds.length > 0
            ? t('photoReview.complete', { name, count: taggedMediaIds.length })
            : t('photoReview.completeNone', { name })
        }
        isLoading={completeMutation.isPending}
        onPress={() => completeMutation.mutate({ reviewedMediaIds, taggedMediaIds })}
      />
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </>
  );
}

export function PhotoReviewScreen({ route }: ScreenProps<'PhotoReview'>): ReactElement {
  const { t } = useTranslation();
  const { childId, childName } = route.params;
  const query = usePhotosToReviewQuery(childId);
  const photos = query.data;

  return (
    <>
      <ScreenHeader title={t('photoReview.title')} subtitle={childName} />
      {/* The key scrolls each new batch back to the top. */}
      <ScrollContent key={photos?.[0]?.id} onRefresh={query.refetch}>
        {!photos && <QueryFallback query={query} skeletonShape="photoCards" />}
        {photos?.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('photoReview.done')}
            message={t('photoReview.doneMessage')}
          />
        )}
        {photos && photos.length > 0 && (
          <ReviewGrid childId={childId} name={getFirstName(childName)} photos={photos} />
        )}
      </ScrollContent>
    </>
  );
}
