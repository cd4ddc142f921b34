import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './feedback';
import { useOpenScreen } from './navigation';
import { useIsOnline } from './network';
import type { ScreenRoute } from '../types/navigation';

/**
 * Returns a function that confirms a queued draft with `message`, or the offline text, and then
 * opens `nextRoute` or goes back.
 */
export function useExitEditor(): (message: string, nextRoute?: ScreenRoute) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  return (message, nextRoute) => {
    showSuccess(isOnline ? message : t('drafts.queuedOfflineToast'));
    if (nextRoute) openScreen(nextRoute.name, nextRoute.params);
    else navigation.goBack();
  };
}
