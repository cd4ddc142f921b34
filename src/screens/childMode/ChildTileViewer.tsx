import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChildButton } from './ChildButton';
import type { ChildTile } from './useChildAlbums';
import { Photo } from '../../components/media/Photo';
import { AppText } from '../../components/ui/AppText';
import { FullScreenModal } from '../../components/ui/FullScreenModal';

interface ChildTileViewerProps {
  tiles: ChildTile[];
  openId: string | undefined;
  onChange: (openId: string | undefined) => void;
}

/** Unlike `PhotoViewer`, it has large buttons and no way to share a photo. */
export function ChildTileViewer({
  tiles,
  openId,
  onChange,
}: ChildTileViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const index = tiles.findIndex(tile => tile.id === openId);
  if (index === -1) return null;
  const { photo, text } = tiles[index];
  const closeViewer = (): void => onChange(undefined);

  return (
    <FullScreenModal label={t('media.photoNumber', { number: index + 1 })} onClose={closeViewer}>
      {photo ? (
        <>
          <Photo photo={photo} variant="full" className="flex-1" />
          <AppText
            variant="title"
            color="white"
            numberOfLines={2}
            className="px-4 pt-3 text-center"
          >
            {text}
          </AppText>
        </>
      ) : (
        <ScrollView contentContainerClassName="grow justify-center p-6">
          <AppText variant="display" color="white" className="text-center">
            {text}
          </AppText>
        </ScrollView>
      )}
      <View className="flex-row justify-center gap-3 p-4">
        <ChildButton
          icon={ChevronLeft}
          label={t('common.previous')}
          isDisabled={index === 0}
          onPress={() => onChange(tiles[index - 1].id)}
        />
        <ChildButton icon={House} tone="accent" label={t('common.close')} onPress={closeViewer} />
        <ChildButton
          icon={ChevronRight}
          label={t('common.next')}
          isDisabled={index === tiles.length - 1}
          onPress={() => onChange(tiles[index + 1].id)}
        />
      </View>
    </FullScreenModal>
  );
}
