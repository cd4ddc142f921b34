import type { DOMProps } from 'expo/dom';
import { Platform } from 'react-native';

/** The `dom` props that every DOM component starts from. */
export const BASE_WEB_VIEW_PROPS: DOMProps = {
  // On Android, react-native-webview injects the initial props after the page has loaded, and
  // Expo's page reads them while it loads. On iOS, only react-native-webview can open the keyboard
  // from a script, block navigation and let the page read its bundled files.
  useExpoDOMWebView: Platform.OS === 'android',
  contentInsetAdjustmentBehavior: 'never',
};
