import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinPad } from './PinPad';

interface NewPinPadProps {
  prompt: string;
  onComplete: (pin: string) => Promise<void>;
}

/** Asks for a new PIN twice. */
export function NewPinPad({ prompt, onComplete }: NewPinPadProps): ReactElement {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string>();
  const [isMismatch, setIsMismatch] = useState(false);

  async function handlePin(pin: string): Promise<void> {
    setIsMismatch(firstPin !== undefined && pin !== firstPin);
    if (pin === firstPin) await onComplete(pin);
    setFirstPin(firstPin ? undefined : pin);
  }

  return (
    <PinPad
      prompt={firstPin ? t('pin.repeat') : prompt}
      errorMessage={isMismatch ? t('pin.mismatch') : undefined}
      onComplete={handlePin}
    />
  );
}
