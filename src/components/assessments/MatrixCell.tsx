import { clsx } from 'clsx';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface MatrixCellProps {
  /** Read by screen readers. */
  label: string;
  levelIndex: number;
  /** Without it the cell shows only the level's number. */
  text?: string;
  isMarked: boolean;
  isPrevious: boolean;
  onPress?: () => void;
  className?: string;
}

export function MatrixCell({
  label,
  levelIndex,
  text,
  isMarked,
  isPrevious,
  onPress,
  className,
}: MatrixCellProps): ReactElement {
  const { t } = useTranslation();
  const color = isMarked ? 'primary' : 'muted';
  const unmarkedBorderClass = isPrevious
    ? 'border-dashed border-input-border'
    : 'border-solid border-border';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isMarked}
      aria-label={isPrevious ? `${label}, ${t('matrices.previous')}` : label}
      disabled={!onPress}
      onPress={onPress}
      className={clsx(
        'min-h-11 gap-0.5 rounded-control border py-2 active:opacity-60',
        text ? 'px-2.5' : 'items-center justify-center',
        isMarked
          ? 'border-solid border-primary bg-primary-tint'
          : ['bg-surface', unmarkedBorderClass],
        className
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText variant={text ? 'captionStrong' : 'strong'} color={color} className="grow">
          {text ? t('matrices.level', { number: levelIndex + 1 }) : levelIndex + 1}
        </AppText>
        {text && isPrevious ? (
          <AppText variant="caption" color={color}>
            {t('matrices.previous')}
          </AppText>
        ) : null}
        {isMarked && <Icon icon={CircleCheck} color="primary" size={16} />}
      </View>
      {text ? (
        <AppText variant="small" color={isMarked ? 'primary' : 'text'}>
          {text}
        </AppText>
      ) : null}
    </Pressable>
  );
}
