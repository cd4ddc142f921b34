import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface FullScreenModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A black surface over the whole screen, for the camera and the photo viewer. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* An Android modal is a separate window and needs its own gesture root. */}
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-black"
          style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
        >
          {children}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
