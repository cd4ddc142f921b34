import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { NewPinPad } from '../../components/ui/NewPinPad';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useFeedback } from '../../hooks/feedback';
import { useOpenScreen } from '../../hooks/navigation';
import { useAppRuntime, useAuthState, useSettings, useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { setRememberMe } from '../../services/auth/savedSignIn';
import { addSharedAccount, disableSharedTablet } from '../../services/auth/sharedAccounts';

export function SignInSettings(): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { session } = useUserRuntime();
  const { isStaff } = useScope();
  const { confirm, showError } = useFeedback();
  const openScreen = useOpenScreen();
  const isRemembered = useAuthState(state => state.savedSignIn !== null);
  const isSharedTablet = useSettings(state => state.isSharedTablet);
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);

  async function toggleSharedTablet(isEnabled: boolean): Promise<void> {
    if (isEnabled) return setIsPinSheetOpen(true);
    const isConfirmed = await confirm({
      title: t('sharedTablet.disableQuestion'),
      message: t('sharedTablet.disableWarning'),
      confirmLabel: t('sharedTablet.disable'),
    });
    if (isConfirmed) await disableSharedTablet(runtime).catch(showError);
  }

  async function enableSharedTablet(pin: string): Promise<void> {
    await addSharedAccount(runtime, session, pin).catch(showError);
    setIsPinSheetOpen(false);
  }

  return (
    <Section title={t('settings.signIn')}>
      <RowGroup>
        {!isSharedTablet && (
          <SwitchRow
            label={t('settings.savedCredentials')}
            description={t('auth.rememberMeHint')}
            icon={KeyRound}
            value={isRemembered}
            onChange={isEnabled => setRememberMe(runtime, isEnabled).catch(showError)}
          />
        )}
        {isStaff && (
          <SwitchRow
            label={t('sharedTablet.title')}
            description={t('sharedTablet.hint')}
            icon={Tablet}
            value={isSharedTablet}
            onChange={toggleSharedTablet}
          />
        )}
        <ListRow
          title={t('settings.changePassword')}
          leading={<Icon icon={Lock} size={22} />}
          onPress={() => openScreen('PasswordChange')}
        />
      </RowGroup>
      <Sheet
        title={t('pin.choose')}
        isOpen={isPinSheetOpen}
        onClose={() => setIsPinSheetOpen(false)}
      >
        <NewPinPad prompt={t('sharedTablet.pinHint')} onComplete={enableSharedTablet} />
      </Sheet>
    </Section>
  );
}
