import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ChildButton } from './ChildButton';
import type { ChildAlbum } from './useChildAlbums';
import { Photo } from '../../components/media/Photo';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { VirtualList } from '../../components/ui/VirtualList';

interface ChildTileGridProps extends ChildAlbum {
  onOpenTile: (id: string) => void;
}

/** The grid ends: older pictures load on a tap, never by scrolling. */
export function ChildTileGrid({ query, tiles, onOpenTile }: ChildTileGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <VirtualList
      data={tiles}
      numColumns={2}
      keyExtractor={tile => tile.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item: { id, photo, text }, index }) => (
        <Pressable
          role="button"
          aria-label={text || t('media.photoNumber', { number: index + 1 })}
          onPress={() => onOpenTile(id)}
          className="p-2 active:opacity-70"
        >
          <View className="aspect-[1.12] overflow-hidden rounded-[28px] border-[6px] border-surface bg-warning-tint">
            {photo ? (
              <Photo photo={photo} className="flex-1" />
            ) : (
              <AppText
                variant="title"
                color="warning"
                numberOfLines={3}
                className="m-auto p-2 text-center"
              >
                {text}
              </AppText>
            )}
          </View>
        </Pressable>
      )}
      ListEmptyComponent={
        query.data ? (
          <EmptyState icon={Images} title={t('childMode.empty')} />
        ) : (
          <QueryFallback query={query} skeletonShape="photoCards" />
        )
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <ChildButton
            icon={ChevronDown}
            label={t('common.showMore')}
            isDisabled={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
            className="m-2"
          />
        ) : null
      }
    />
  );
}
