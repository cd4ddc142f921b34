import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';

interface ChildButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. The picture alone must be enough for a child. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  text?: string;
  /** When defined, the button is a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function ChildButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  text,
  isSelected,
  isDisabled = false,
  className,
}: ChildButtonProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[88px] min-w-[88px] flex-row items-center justify-center gap-3 rounded-[28px] border-[5px] active:opacity-60',
        TINT_CLASSES[tone],
        isSelected ? 'border-accent' : 'border-surface',
        isDisabled && 'opacity-40',
        className
      )}
    >
      <Icon icon={icon} color={tone} size={48} />
      {text ? (
        <AppText variant="display" color={tone} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      ) : null}
    </Pressable>
  );
}
