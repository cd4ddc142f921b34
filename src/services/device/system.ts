import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { colorScheme } from 'nativewind';
import { AppState } from 'react-native';

import type { ThemePreference } from '../../store/settingsStore';

export interface SystemService {
  listLanguageCodes(): (string | null)[];
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<unknown>;
  playHaptic(kind: 'success' | 'error'): Promise<void>;
  setColorScheme(preference: ThemePreference): void;
  /** Returns an unsubscribe function. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}

export const expoSystem: SystemService = {
  listLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  openSettings: () => Linking.openSettings(),
  openUrl: url => Linking.openURL(url),
  playHaptic: kind =>
    Haptics.notificationAsync(
      kind === 'success'
        ? Haptics.NotificationFeedbackType.Success
        : Haptics.NotificationFeedbackType.Error
    ),
  setColorScheme: preference => colorScheme.set(preference),
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports `inactive` under a system dialog, which is not a move to the background.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
