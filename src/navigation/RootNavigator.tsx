import type { ReactElement } from 'react';

import { AuthNavigator } from './AuthNavigator';
import { SchoolGate } from './SchoolGate';
import { UserRuntimeProvider } from './UserRuntimeProvider';
import { useAuthState } from '../hooks/runtime';

export function RootNavigator(): ReactElement {
  const session = useAuthState(state => state.session);
  if (!session) return <AuthNavigator />;
  return (
    <UserRuntimeProvider key={session.token} session={session}>
      <SchoolGate />
    </UserRuntimeProvider>
  );
}
