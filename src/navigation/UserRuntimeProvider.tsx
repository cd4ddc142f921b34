import type { Session } from '@kvist/contract/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppRuntime, UserRuntimeContext } from '../hooks/runtime';
import { createUserRuntime, type UserRuntime } from '../services/userRuntime';

interface UserRuntimeProviderProps {
  session: Session;
  children: ReactNode;
}

/** Loads the user's cache, drafts and queue, and releases them when the session ends. */
export function UserRuntimeProvider({
  session,
  children,
}: UserRuntimeProviderProps): ReactElement | null {
  const appRuntime = useAppRuntime();
  const [runtime, setRuntime] = useState<UserRuntime>();
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    const runtimePromise = createUserRuntime(appRuntime, session);
    runtimePromise.then(setRuntime, setLoadError);
    return () => void runtimePromise.then(({ dispose }) => dispose());
  }, [appRuntime, session]);

  if (loadError) throw loadError;
  if (!runtime) return null;
  return (
    <UserRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.cache.queryClient}>{children}</QueryClientProvider>
    </UserRuntimeContext>
  );
}
