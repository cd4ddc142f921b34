import {
  auditEventPageSchema,
  type AuditEvent,
  type AuditEventFilter,
} from '@kvist/contract/audit';

import { useApiListQuery, type ListQueryResult } from './api';

export function useAuditEventsQuery(params: AuditEventFilter): ListQueryResult<AuditEvent> {
  return useApiListQuery({ path: '/audit-events', params, schema: auditEventPageSchema });
}
