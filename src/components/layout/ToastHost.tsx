import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useAppRuntime } from '../../hooks/runtime';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

/** Toasts appear at the top, where the keyboard never covers them. */
export function ToastHost(): ReactElement | null {
  const { toastStore } = useAppRuntime();
  const toast = useStore(toastStore, state => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => toastStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [toast, toastStore]);

  if (!toast) return null;
  const { kind, message, action } = toast;

  function runAction(): void {
    toastStore.setState({ toast: null });
    action?.onPress();
  }

  return (
    <View
      className="absolute inset-x-4 items-center"
      style={[{ top: top + 8 }, action ? styles.interactive : styles.inert]}
    >
      <View
        className="min-h-12 max-w-full flex-row items-center gap-2.5 rounded-card border border-border bg-surface px-4"
        style={styles.shadow}
      >
        <Icon
          icon={kind === 'error' ? CircleAlert : CircleCheck}
          color={kind === 'error' ? 'danger' : 'success'}
        />
        <AppText role="alert" variant="label" className="shrink py-3">
          {message}
        </AppText>
        {action && <Button variant="text" size="small" label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  shadow: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)' },
});
