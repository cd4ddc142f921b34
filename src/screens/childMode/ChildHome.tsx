import { clsx } from 'clsx';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CameraButton } from './CameraButton';
import { ChildButton } from './ChildButton';
import { ChildTileGrid } from './ChildTileGrid';
import { ChildTileViewer } from './ChildTileViewer';
import { useChildAlbums } from './useChildAlbums';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import type { ChildMode } from '../../store/authStore';

const LARGE_LAYOUT_MIN_HEIGHT = 700;

export type ChildView = 'home' | 'camera' | 'text' | 'exit';

interface ChildHomeProps {
  childMode: ChildMode;
  onOpenView: (view: ChildView) => void;
}

export function ChildHome({ childMode, onOpenView }: ChildHomeProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [albumName, setAlbumName] = useState<'own' | 'group'>('own');
  const [openTileId, setOpenTileId] = useState<string>();
  const album = useChildAlbums(childMode.scope.childId)[albumName];
  const isLandscape = width > height;
  const isLarge = isLandscape && height >= LARGE_LAYOUT_MIN_HEIGHT;
  const albumButtonClasses = clsx('flex-1', isLarge && 'h-32');

  return (
    <>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <View className="rounded-full border-4 border-surface">
          <Avatar name={childMode.childName} size="large" />
        </View>
        <AppText role="heading" variant="display" numberOfLines={1} className="flex-1">
          {childMode.childName}
        </AppText>
        <IconButton
          icon={Lock}
          variant="surface"
          label={t('childMode.exit')}
          onPress={() => onOpenView('exit')}
        />
      </View>
      <View className={clsx('flex-1', isLandscape ? 'flex-row' : 'flex-col-reverse')}>
        <View className={clsx('gap-3 px-4 pb-4 pt-2', isLandscape && 'w-[340px]')}>
          <View className="grow justify-center">
            <CameraButton
              label={t('childMode.takePhoto')}
              size={isLarge ? 250 : 128}
              onPress={() => onOpenView('camera')}
            />
          </View>
          <View className="flex-row flex-wrap gap-3">
            <ChildButton
              icon={UserRound}
              tone="accent"
              label={t('childMode.ownLog')}
              isSelected={albumName === 'own'}
              onPress={() => setAlbumName('own')}
              className={albumButtonClasses}
            />
            <ChildButton
              icon={UsersRound}
              tone="success"
              label={t('childMode.groupPhotos')}
              isSelected={albumName === 'group'}
              onPress={() => setAlbumName('group')}
              className={albumButtonClasses}
            />
            <ChildButton
              icon={Pencil}
              tone="warning"
              label={t('childMode.write')}
              text={isLarge ? 'ABC' : undefined}
              onPress={() => onOpenView('text')}
              className={isLarge ? 'w-full' : 'flex-1'}
            />
          </View>
        </View>
        <View className="flex-1 px-2">
          <ChildTileGrid key={albumName} {...album} onOpenTile={setOpenTileId} />
        </View>
      </View>
      <ChildTileViewer tiles={album.tiles} openId={openTileId} onChange={setOpenTileId} />
    </>
  );
}
