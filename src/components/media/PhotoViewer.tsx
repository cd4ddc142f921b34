import type { Media } from '@kvist/contract/media';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { Photo } from './Photo';
import { AppText } from '../ui/AppText';
import { FullScreenModal } from '../ui/FullScreenModal';
import { IconButton } from '../ui/IconButton';

interface PhotoViewerProps<Item> {
  photos: Item[];
  initialIndex: number;
  onClose: () => void;
  renderAction?: (photo: Item) => ReactNode;
}

/** Full-screen photos with swipe, pinch and double-tap zoom. */
export function PhotoViewer<Item extends Media>({
  photos,
  initialIndex,
  onClose,
  renderAction,
}: PhotoViewerProps<Item>): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [frameSize, setFrameSize] = useState<{ width: number; height: number }>(windowSize);
  const photo: Item | undefined = photos[index];

  function showPhoto(nextIndex: number): void {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  return (
    <FullScreenModal label={t('media.viewer')} onClose={onClose}>
      <View className="flex-row items-center gap-3 p-4">
        <IconButton icon={X} variant="overlay" label={t('common.close')} onPress={onClose} />
        <AppText variant="strong" color="white" className="flex-1">
          {t('media.position', { number: index + 1, total: photos.length })}
        </AppText>
        {photo && renderAction?.(photo)}
      </View>
      <View className="flex-1" onLayout={event => setFrameSize(event.nativeEvent.layout)}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          keyExtractor={item => item.id}
          onIndexChange={setIndex}
          renderItem={item => (
            <View style={fitContainer((item.width ?? 1) / (item.height ?? 1), frameSize)}>
              <Photo photo={item} variant="full" className="flex-1" />
            </View>
          )}
        />
      </View>
      <View className="flex-row items-center gap-3 p-4">
        <IconButton
          icon={ChevronLeft}
          variant="overlay"
          label={t('common.previous')}
          isDisabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <AppText color="white" className="flex-1 text-center">
          {photo?.caption}
        </AppText>
        <IconButton
          icon={ChevronRight}
          variant="overlay"
          label={t('common.next')}
          isDisabled={index >= photos.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </View>
    </FullScreenModal>
  );
}
