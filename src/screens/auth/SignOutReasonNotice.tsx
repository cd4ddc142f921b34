import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import { useAuthState } from '../../hooks/runtime';

export function SignOutReasonNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useAuthState(state => state.signOutReason);
  return reason && <Notice icon={Info} message={t(`auth.signOutReasons.${reason}`)} />;
}
