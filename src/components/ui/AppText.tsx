import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TEXT_COLOR_CLASSES, type ForegroundColor } from '../../theme/tokens';

const VARIANT_CLASSES = {
  display: 'font-inter-bold text-[28px] leading-[34px] tracking-[-0.5px]',
  title: 'font-inter-bold text-[22px] leading-[28px] tracking-[-0.3px]',
  heading: 'font-inter-semibold text-[17px] leading-[23px]',
  strong: 'font-inter-semibold text-[16px] leading-[22px]',
  body: 'font-inter text-[16px] leading-[23px]',
  label: 'font-inter-semibold text-[14px] leading-[20px]',
  small: 'font-inter text-[14px] leading-[20px]',
  captionStrong: 'font-inter-semibold text-[12px] leading-[16px]',
  caption: 'font-inter-medium text-[12px] leading-[16px]',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ForegroundColor;
}

export function AppText({
  variant = 'body',
  color = 'text',
  className,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={clsx(VARIANT_CLASSES[variant], TEXT_COLOR_CLASSES[color], className)}
      {...textProps}
    />
  );
}
