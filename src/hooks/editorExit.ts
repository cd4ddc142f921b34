import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './feedback';
import { useIsOnline } from './network';

/** Returns a function that confirms a queued draft with `message`, or the offline text, and goes back. */
export function useExitEditor(): (message: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  return message => {
    showSuccess(isOnline ? message : t('drafts.queuedOfflineToast'));
    navigation.goBack();
  };
}
