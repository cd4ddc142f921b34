import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { GradientFill } from '../../components/ui/GradientFill';
import { Icon } from '../../components/ui/Icon';

interface CameraButtonProps {
  label: string;
  size: number;
  onPress: () => void;
  isDisabled?: boolean;
}

export function CameraButton({
  label,
  size,
  onPress,
  isDisabled = false,
}: CameraButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'items-center justify-center self-center overflow-hidden rounded-full border-8 border-surface active:opacity-60',
        isDisabled && 'opacity-40'
      )}
      style={{ width: size, height: size }}
    >
      <GradientFill />
      <Icon icon={Camera} color="white" size={size * 0.45} />
    </Pressable>
  );
}
