import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotificationListener } from './NotificationListener';
import { getInitialState, updateOpenDraft } from './openDraft';
import { RecordDetail } from './RecordDetail';
import { getScreenComponent, SCREEN_NAMES, SCREENS } from './screenRegistry';
import { ShareListener } from './ShareListener';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { RecordDetailContext } from '../components/layout/RecordSplitView';
import { ExclusiveEditor } from '../components/sync/ExclusiveEditor';
import { useUserRuntime } from '../hooks/runtime';
import { useScope } from '../hooks/scope';
import type { EditorParams } from '../types/screenParams/common';

const Stack = createNativeStackNavigator();
const RECORD_DETAIL = { Detail: RecordDetail };

interface EditorLayoutProps {
  route: { key: string; params?: EditorParams };
  children: ReactElement;
}

function renderEditorLayout({ route, children }: EditorLayoutProps): ReactElement {
  return (
    <ExclusiveEditor draftKey={route.params?.recordId ?? route.key}>{children}</ExclusiveEditor>
  );
}

export function MainNavigator(): ReactElement {
  const runtime = useUserRuntime();
  const scope = useScope();
  const theme = useNavigationTheme();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => getInitialState(runtime, scope));
  const [isReady, setIsReady] = useState(false);

  // Screens stay mounted, so navigating is what refreshes the data that has gone stale on them.
  function refetchStaleQueries(): void {
    void runtime.cache.queryClient.refetchQueries(
      { type: 'active', stale: true },
      { cancelRefetch: false }
    );
  }

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onStateChange={state => {
        if (state) updateOpenDraft(runtime, state);
        refetchStaleQueries();
      }}
      documentTitle={{ enabled: false }}
    >
      <RecordDetailContext value={RECORD_DETAIL}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {SCREEN_NAMES.map(name => (
            <Stack.Screen
              key={name}
              name={name}
              component={getScreenComponent(name)}
              layout={SCREENS[name].isEditor ? renderEditorLayout : undefined}
              options={
                SCREENS[name].isEditor
                  ? {
                      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
                      gestureEnabled: false,
                    }
                  : { contentStyle: { paddingBottom: bottom } }
              }
            />
          ))}
        </Stack.Navigator>
      </RecordDetailContext>
      {isReady && <NotificationListener />}
      {isReady && <ShareListener />}
    </NavigationContainer>
  );
}
