import type { ReactElement } from 'react';

import { AuthNavigator } from './AuthNavigator';
import { SchoolGate } from './SchoolGate';
import { UserRuntimeProvider } from './UserRuntimeProvider';
import { useAuthState } from '../hooks/runtime';
import { RequestScopeContext } from '../hooks/scope';
import { ChildModeExitScreen } from '../screens/childMode/ChildModeExitScreen';
import { ChildModeScreen } from '../screens/childMode/ChildModeScreen';

/** Child mode replaces the navigators, so no link, share or notification has a screen to open. */
export function RootNavigator(): ReactElement {
  const session = useAuthState(state => state.session);
  const childMode = useAuthState(state => state.childMode);
  if (!session)
    return childMode ? <ChildModeExitScreen childMode={childMode} /> : <AuthNavigator />;
  return (
    <UserRuntimeProvider key={session.token} session={session}>
      {childMode ? (
        <RequestScopeContext value={childMode.scope}>
          <ChildModeScreen childMode={childMode} />
        </RequestScopeContext>
      ) : (
        <SchoolGate />
      )}
    </UserRuntimeProvider>
  );
}
