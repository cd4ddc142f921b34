import { createContext, useRef, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { usePullToRefresh } from '../../hooks/pullToRefresh';

// Leaves room under the focused field for an editor's footer or a form's main button.
const KEYBOARD_OFFSET = 100;

/** Scrolls a view to the top. A WebView needs it, because only native inputs are followed. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => {});

interface ScrollContentProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A screen's scrolling body, with margins, a readable width and room for the keyboard. */
export function ScrollContent({ children, onRefresh }: ScrollContentProps): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const pullToRefresh = usePullToRefresh(onRefresh);

  function scrollToView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      // A tap outside dismisses only a TextInput's keyboard, and an iPhone has no key that hides it.
      keyboardDismissMode="interactive"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="w-full max-w-[820px] grow gap-3 self-center px-4 pb-6"
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
