import { serverConfigSchema } from '@kvist/contract/system';
import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from './runtime';
import { createApiClient } from '../services/api/client';

/** Also true when the server cannot be asked, so that e-ID users get an error and a retry. */
export function useIsEidOffered(): boolean {
  const { apiUrl } = useAppRuntime();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['/config'],
    queryFn: () =>
      createApiClient({ apiUrl }).sendRequest({ path: '/config', schema: serverConfigSchema }),
    retry: false,
    refetchOnReconnect: true,
    refetchOnWindowFocus: false,
  });
  return data?.eid ?? errorUpdateCount > 0;
}
