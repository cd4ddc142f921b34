import { deviceSessionPageSchema, type DeviceSession } from '@kvist/contract/deviceSessions';

import { useApiListQuery, useApiMutation, type ApiMutation, type ListQueryResult } from './api';

const PATH = '/me/sessions';

export function useDeviceSessionsQuery(): ListQueryResult<DeviceSession> {
  return useApiListQuery({ path: PATH, schema: deviceSessionPageSchema, isScoped: false });
}

export function useRevokeDeviceSessionMutation(onSuccess: () => void): ApiMutation<string> {
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${PATH}/${id}` }),
    invalidatedPaths: [PATH],
    onSuccess,
  });
}
