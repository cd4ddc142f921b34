import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import {
  useAppRuntime,
  useAuthState,
  usePreferences,
  useSettings,
  useUserRuntime,
} from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { setRememberMe } from '../../services/auth/savedSignIn';

/** Shown to staff until they answer, because offline use after a restart needs Remember me. */
export function RememberMeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { preferencesStore } = useUserRuntime();
  const { isStaff } = useScope();
  const wasOffered = usePreferences(state => state.wasRememberMeOffered);
  const isRemembered = useAuthState(state => state.savedSignIn !== null);
  const isSharedTablet = useSettings(state => state.isSharedTablet);
  if (!isStaff || wasOffered || isRemembered || isSharedTablet) return null;

  async function answerOffer(isAccepted: boolean): Promise<void> {
    await setRememberMe(runtime, isAccepted);
    preferencesStore.setState({ wasRememberMeOffered: true });
  }

  return (
    <Notice tone="primary" icon={KeyRound} message={t('home.rememberMeOffer')}>
      <Button
        variant="outline"
        size="small"
        label={t('auth.rememberMe')}
        onPress={() => answerOffer(true)}
      />
      <Button
        variant="text"
        size="small"
        label={t('home.declineOffer')}
        onPress={() => answerOffer(false)}
      />
    </Notice>
  );
}
