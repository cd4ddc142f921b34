import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useThemeColors } from '../../hooks/layout';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** `compact` and `title` show the label as placeholder; `title` also has no frame. */
  variant?: 'labelled' | 'compact' | 'title';
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  variant = 'labelled',
  icon,
  hint,
  errorMessage,
  secureTextEntry,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isRevealed, setIsRevealed] = useState(false);
  const isTitle = variant === 'title';

  return (
    <View className={clsx('gap-1.5', className)}>
      {variant === 'labelled' && <AppText variant="label">{label}</AppText>}
      <View
        className={clsx(
          'flex-row items-center',
          !isTitle && 'rounded-control border bg-surface',
          errorMessage ? 'border-danger' : 'border-input-border'
        )}
      >
        {icon && (
          <View className="pl-3.5">
            <Icon icon={icon} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={variant === 'labelled' ? undefined : label}
          placeholderTextColor={colors.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCapitalize={secureTextEntry ? 'none' : undefined}
          autoCorrect={!secureTextEntry}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 text-text outline-none',
            isTitle ? 'min-h-11 p-0 font-inter-semibold text-[17px]' : 'p-3 font-inter text-[16px]',
            variant === 'labelled' && (inputProps.multiline ? 'min-h-24' : 'min-h-12'),
            variant === 'compact' && 'max-h-36 min-h-11'
          )}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {hint && !errorMessage ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
      <FieldError message={errorMessage} />
    </View>
  );
}
