import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import type { ForegroundColor } from '../../theme/tokens';

type IconButtonVariant = 'plain' | 'surface' | 'tinted' | 'primary' | 'overlay';

const VARIANTS: Record<IconButtonVariant, { className: string; color: ForegroundColor }> = {
  plain: { className: 'rounded-full', color: 'muted' },
  surface: { className: 'rounded-full border border-border bg-surface', color: 'text' },
  tinted: { className: 'rounded-control bg-primary-tint', color: 'primary' },
  primary: { className: 'rounded-full', color: 'white' },
  overlay: { className: 'rounded-full bg-neutral-700', color: 'white' },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: 'medium' | 'large';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'medium',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center overflow-hidden active:opacity-60',
        size === 'large' ? 'h-14 w-14' : 'h-11 w-11',
        isDisabled && 'opacity-40',
        className
      )}
    >
      {variant === 'primary' && <GradientFill />}
      <Icon icon={icon} color={color} size={size === 'large' ? 28 : 22} />
    </Pressable>
  );
}
