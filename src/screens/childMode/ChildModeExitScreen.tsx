import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { PinPad } from '../../components/ui/PinPad';
import { useFeedback } from '../../hooks/feedback';
import { useAppRuntime } from '../../hooks/runtime';
import { abandonChildMode, exitChildMode, type PinError } from '../../services/auth/childMode';
import type { ChildMode } from '../../store/authStore';

interface ChildModeExitScreenProps {
  childMode: ChildMode;
  /** Undefined after a restart or lock, when there is no session to return to. */
  onBack?: () => void;
}

export function ChildModeExitScreen({ childMode, onBack }: ChildModeExitScreenProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { confirm } = useFeedback();
  const [pinError, setPinError] = useState<PinError>();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('childMode.forgotPinQuestion'),
      message: t('childMode.forgotPinMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await abandonChildMode(runtime, childMode);
  }

  return (
    <>
      <HeaderBar title={t('childMode.exit')} onBack={onBack} />
      <ScrollContent>
        <View className="grow justify-center gap-4 pb-8">
          <PinPad
            prompt={t('pin.enter')}
            errorMessage={pinError && t(`childMode.${pinError}`)}
            onComplete={pin => exitChildMode(runtime, childMode, pin).then(setPinError)}
          />
          <Button
            variant="text"
            label={t('childMode.forgotPin')}
            onPress={confirmSignOut}
            className="self-center"
          />
        </View>
      </ScrollContent>
    </>
  );
}
