import type { Media } from '@kvist/contract/media';
import { clsx } from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from './Photo';
import type { Attachment } from '../../types/attachments';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

interface PhotoTileProps {
  photo: Media | Attachment;
  index: number;
  onPress: () => void;
  /** When defined, the tile is a checkbox. */
  isSelected?: boolean;
  /** Shows the whole photo, so that nobody at its edge is missed. */
  isUncropped?: boolean;
  className?: string;
}

export function PhotoTile({
  photo,
  index,
  onPress,
  isSelected,
  isUncropped,
  className = 'aspect-square',
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const isSelectable = isSelected !== undefined;
  const restriction = 'restriction' in photo ? photo.restriction : undefined;
  return (
    <Pressable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={photo.caption || t('media.photoNumber', { number: index + 1 })}
      onPress={onPress}
      className="active:opacity-70"
    >
      <Photo photo={photo} isUncropped={isUncropped} className={clsx('rounded-control', className)}>
        <View
          className={clsx(
            'flex-1 items-start justify-end rounded-control border-primary p-1.5',
            isSelected && 'border-4'
          )}
        >
          {isSelectable && (
            <View className="absolute right-1.5 top-1.5 rounded-full bg-surface p-0.5">
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'muted'}
                size={24}
              />
            </View>
          )}
          {restriction && !isSelectable && (
            <Tag
              icon={EyeOff}
              tone={restriction === 'staffOnly' ? 'danger' : 'warning'}
              label={t(`media.restrictions.${restriction}`)}
            />
          )}
        </View>
      </Photo>
    </Pressable>
  );
}
