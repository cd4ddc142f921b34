import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChildCamera } from './ChildCamera';
import { ChildHome, type ChildView } from './ChildHome';
import { ChildModeExitScreen } from './ChildModeExitScreen';
import { ChildTextEditor } from './ChildTextEditor';
import type { ChildMode } from '../../store/authStore';

export function ChildModeScreen({ childMode }: { childMode: ChildMode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [view, setView] = useState<ChildView>('home');
  const { childId } = childMode.scope;
  const showHome = (): void => setView('home');

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setView('home');
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View className="flex-1 bg-secondary-tint" style={{ paddingBottom: bottom }}>
      {view === 'home' && <ChildHome childMode={childMode} onOpenView={setView} />}
      {view === 'camera' && <ChildCamera childId={childId} onClose={showHome} />}
      {view === 'text' && <ChildTextEditor childId={childId} onClose={showHome} />}
      {view === 'exit' && <ChildModeExitScreen childMode={childMode} onBack={showHome} />}
    </View>
  );
}
