import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2.5';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron when this is undefined. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  isSelected = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} /> : trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      {...accessibilityProps}
      onPress={() => onPress()}
      className={clsx(
        ROW_CLASSES,
        'active:opacity-60',
        isSelected ? 'bg-primary-tint' : 'bg-surface'
      )}
    >
      {content}
    </Pressable>
  );
}
