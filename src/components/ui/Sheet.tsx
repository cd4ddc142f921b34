import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { useIsTablet } from '../../hooks/layout';

const VERTICAL_MARGIN = 24;

export interface SheetControlProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** `list` fills the height and leaves scrolling to the child. */
  layout?: 'scroll' | 'list';
  /** Called when the sheet has left the screen. iOS cannot present a picker or sheet before that. */
  onClosed?: () => void;
}

/** A bottom sheet on phones and a centred dialog on tablets. Its children mount only while open. */
export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  children,
  footer,
  layout = 'scroll',
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();

  // Modal never calls onDismiss on Android.
  const wasOpen = useRef(false);
  const handleClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) handleClosed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={clsx('flex-1 items-center', isTablet ? 'justify-center' : 'justify-end')}
          style={{
            paddingTop: insets.top + VERTICAL_MARGIN,
            paddingRight: insets.right,
            paddingBottom: isTablet ? insets.bottom + VERTICAL_MARGIN : 0,
            paddingLeft: insets.left,
          }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            className="absolute inset-0 bg-black/50"
          />
          <View
            className={clsx(
              'w-full max-w-[560px] shrink bg-background',
              isTablet ? 'rounded-sheet' : 'rounded-t-sheet',
              layout === 'list' && 'flex-1'
            )}
            style={{ paddingBottom: isTablet ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center py-2 pl-4 pr-2">
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            {layout === 'list' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <SheetScrollView>{children}</SheetScrollView>
            )}
            {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
