import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { PIN_LENGTH } from '../../services/auth/pin';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];

interface PinPadProps {
  prompt: string;
  errorMessage?: string;
  /** The pad is locked until this settles, and then cleared. */
  onComplete: (pin: string) => Promise<void> | void;
}

export function PinPad({ prompt, errorMessage, onComplete }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');

  async function appendDigit(digit: string): Promise<void> {
    if (pin.length === PIN_LENGTH) return;
    setPin(pin + digit);
    if (pin.length + 1 < PIN_LENGTH) return;
    await Promise.resolve(onComplete(pin + digit)).finally(() => setPin(''));
  }

  return (
    <View className="items-center gap-4">
      <AppText color="muted" className="text-center">
        {prompt}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', { count: pin.length })}
        className="flex-row gap-4"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-4 w-4 rounded-full border-2 border-primary',
              index < pin.length ? 'bg-primary' : 'bg-surface'
            )}
          />
        ))}
      </View>
      <FieldError message={errorMessage} />
      <View className="w-[248px] flex-row flex-wrap justify-end gap-4">
        {DIGITS.map(digit => (
          <Pressable
            key={digit}
            role="button"
            onPress={() => appendDigit(digit)}
            className="h-[72px] w-[72px] items-center justify-center rounded-full border border-border bg-surface active:opacity-60"
          >
            <AppText variant="title" maxFontSizeMultiplier={2}>
              {digit}
            </AppText>
          </Pressable>
        ))}
        <View className="h-[72px] w-[72px] items-center justify-center">
          <IconButton
            icon={Delete}
            size="large"
            label={t('pin.deleteDigit')}
            onPress={() => setPin(pin.slice(0, -1))}
          />
        </View>
      </View>
    </View>
  );
}
