import { auditEventPageSchema, auditEventQuerySchema } from '@kvist/contract/audit';

import { listAuditEvents } from './queries';
import { ADMIN_PERMISSIONS } from '../../access/admin';
import { registerRoute, type ApiRouter } from '../../http/router';

export function registerAuditRoutes(router: ApiRouter): void {
  registerRoute(
    router,
    {
      method: 'get',
      path: '/audit-events',
      permission: ADMIN_PERMISSIONS.readAuditLog,
      schemas: { query: auditEventQuerySchema, response: auditEventPageSchema },
    },
    (context, { query }) => listAuditEvents(context, query)
  );
}
