import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './AuthLayout';
import { Button } from '../../components/ui/Button';
import { NewPinPad } from '../../components/ui/NewPinPad';
import { useAppRuntime, useUserRuntime } from '../../hooks/runtime';
import { addSharedAccount } from '../../services/auth/sharedAccounts';
import { signOut } from '../../services/auth/signOut';

/** Staff who sign in on a shared tablet choose a PIN before they reach Home. */
export function PinSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const { session } = useUserRuntime();
  return (
    <AuthLayout title={t('pin.choose')}>
      <NewPinPad
        prompt={t('sharedTablet.pinHint')}
        onComplete={pin => addSharedAccount(runtime, session, pin)}
      />
      <Button variant="text" label={t('settings.signOut')} onPress={() => signOut(runtime, {})} />
    </AuthLayout>
  );
}
