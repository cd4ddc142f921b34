import type { Media } from '@kvist/contract/media';
import { clsx } from 'clsx';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFetchMedia } from '../../hooks/media';
import { useIsOnline } from '../../hooks/network';
import { useServices } from '../../hooks/runtime';
import type { Attachment } from '../../types/attachments';

type PhotoVariant = 'thumbnail' | 'full';

/** Cached by id and variant, so the image outlives its signed URL and works offline. */
function toRemoteSource(media: Media, variant: PhotoVariant): ImageSource {
  return {
    uri: variant === 'full' ? media.url : media.thumbnailUrl,
    cacheKey: `${media.id}-${variant}`,
  };
}

interface PhotoProps {
  photo: Media | Attachment;
  variant?: PhotoVariant;
  /** By default a thumbnail is cropped to fill the frame, and a full photo fits inside it. */
  isUncropped?: boolean;
  /** Gives the frame its size and corners. */
  className?: string;
  /** Badges laid over the photo. */
  children?: ReactNode;
}

export function Photo({
  photo,
  variant = 'thumbnail',
  isUncropped = variant === 'full',
  className,
  children,
}: PhotoProps): ReactElement {
  const { files } = useServices();
  const fetchMedia = useFetchMedia();
  const isOnline = useIsOnline();
  const [resignedMedia, setResignedMedia] = useState<Media>();
  const { media: listedMedia, localFile } =
    'url' in photo ? { media: photo, localFile: undefined } : photo;
  const media = resignedMedia?.id === photo.id ? resignedMedia : listedMedia;

  // A signed URL expires after 15 minutes, which a list that is left open outlasts.
  function refreshSignedUrl(): void {
    if (media && isOnline) fetchMedia(media.id).then(setResignedMedia, () => {});
  }

  return (
    <View className={clsx('overflow-hidden', variant === 'thumbnail' && 'bg-border', className)}>
      <Image
        source={
          localFile
            ? { uri: files.getUri(localFile.relativePath) }
            : media && toRemoteSource(media, variant)
        }
        placeholder={variant === 'full' && media ? toRemoteSource(media, 'thumbnail') : undefined}
        placeholderContentFit="contain"
        contentFit={isUncropped ? 'contain' : 'cover'}
        cachePolicy={localFile ? 'memory' : 'memory-disk'}
        recyclingKey={photo.id}
        accessibilityLabel={photo.caption ?? ''}
        onError={refreshSignedUrl}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
