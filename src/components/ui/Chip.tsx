import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  leading,
  trailing,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-2 rounded-full border bg-surface pr-4 active:opacity-60',
        leading ? 'pl-1.5' : 'pl-4',
        isSelected ? 'border-primary' : 'border-border'
      )}
    >
      {leading}
      <AppText variant="label" color={isSelected ? 'primary' : 'text'} className="shrink">
        {label}
      </AppText>
      {trailing}
    </Pressable>
  );
}
