import { Dimensions } from 'react-native';

import './placeholders.css';

import { browserDialogs } from './dialogs';
import type { SystemService } from '../../src/services/device/system';

const darkModeQuery = window.matchMedia('(prefers-color-scheme: dark)');

// A browser has no system text size. Screenshots set one; see screenshots/variants.ts.
Dimensions.addEventListener('change', sizes => {
  sizes.window.fontScale = Number(sessionStorage.getItem('fontScale') ?? 1);
});

export const browserSystem: SystemService = {
  // The demo content is Swedish. Settings switches the app to English.
  listLanguageCodes: () => [sessionStorage.getItem('systemLanguage') ?? 'sv'],
  async openSettings() {
    await browserDialogs.confirm({
      title: 'På en telefon öppnas enhetens inställningar.',
      confirmLabel: 'OK',
      cancelLabel: 'Avbryt',
    });
  },
  openUrl: async url => window.open(url, '_blank', 'noopener'),
  async playHaptic() {},
  setColorScheme(preference) {
    function applyColorScheme(): void {
      const isDark = preference === 'system' ? darkModeQuery.matches : preference === 'dark';
      document.documentElement.classList.toggle('dark', isDark);
      document.documentElement.style.colorScheme = isDark ? 'dark' : 'light';
    }
    darkModeQuery.onchange = applyColorScheme;
    applyColorScheme();
  },
  subscribeToForeground(listener) {
    const controller = new AbortController();
    document.addEventListener('visibilitychange', () => listener(!document.hidden), controller);
    return () => controller.abort();
  },
};
