import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useIsForeground } from '../hooks/foreground';
import { useAppRuntime } from '../hooks/runtime';
import { useSharedItems } from '../hooks/shares';

/** Opens the chooser for waiting items. Child mode has no navigator, so a share cannot leave it. */
export function ShareListener(): null {
  const { shareInbox } = useAppRuntime();
  const { arrivalCount, isImporting } = useStore(shareInbox.store);
  const hasItems = useSharedItems().length > 0;
  // A shared tablet may lock on its return to the foreground, so a share waits for that.
  const isForeground = useIsForeground();
  const navigation = useNavigation();

  const openChooser = useEffectEvent(() => {
    if (hasItems || isImporting)
      navigation.dispatch(CommonActions.navigate('ShareChooser', {}, { pop: true }));
  });
  useEffect(() => {
    if (isForeground) openChooser();
  }, [isForeground, arrivalCount]);
  return null;
}
