import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import type { ForegroundColor } from '../../theme/tokens';

type ButtonVariant = 'primary' | 'outline' | 'danger' | 'text' | 'overlay';

const VARIANTS: Record<ButtonVariant, { className: string; color: ForegroundColor }> = {
  primary: { className: 'px-4', color: 'white' },
  outline: { className: 'border border-primary bg-surface px-4', color: 'primary' },
  danger: { className: 'bg-danger-tint px-4', color: 'danger' },
  text: { className: 'px-1', color: 'primary' },
  overlay: { className: 'bg-neutral-700 px-4', color: 'white' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is for the one main action of a screen; `overlay` is for the camera's black background. */
  variant?: ButtonVariant;
  size?: 'medium' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-w-11 max-w-full flex-row items-center justify-center gap-2 overflow-hidden rounded-control py-2 active:opacity-70',
        size === 'small' ? 'min-h-11' : 'min-h-[52px]',
        isDisabled && 'opacity-50',
        variantClassName,
        className
      )}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
