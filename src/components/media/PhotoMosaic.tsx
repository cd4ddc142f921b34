import type { Media } from '@kvist/contract/media';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from './Photo';
import type { Attachment } from '../../types/attachments';
import { AppText } from '../ui/AppText';

/** A card's preview: up to three photos, and the number of the rest. */
export function PhotoMosaic({ photos }: { photos: (Media | Attachment)[] }): ReactElement | null {
  const [first, second, third] = photos;
  if (!first) return null;
  return (
    <View className="aspect-[1.6] flex-row gap-1 overflow-hidden rounded-control">
      <Photo photo={first} className={third ? 'flex-[2]' : 'flex-1'} />
      {second && (
        <View className="flex-1 gap-1">
          <Photo photo={second} className="flex-1" />
          {third && (
            <Photo photo={third} className="flex-1">
              {photos.length > 3 && (
                <View className="flex-1 items-center justify-center bg-black/60">
                  <AppText variant="title" color="white">
                    +{photos.length - 3}
                  </AppText>
                </View>
              )}
            </Photo>
          )}
        </View>
      )}
    </View>
  );
}
