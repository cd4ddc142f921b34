import { z } from 'zod';

import { createPageSchema, dateSchema, idSchema, instantSchema, pageQuerySchema } from './common';
import { roleSchema } from './roles';

export const auditCategorySchema = z.enum(['signIn', 'refusal', 'read', 'write', 'export']);

export const auditEventQuerySchema = pageQuerySchema.extend({
  category: auditCategorySchema.optional(),
  /** Matches the events that the person caused or is the target of. */
  userId: idSchema.optional(),
  startDate: dateSchema.optional(),
  /** Inclusive. */
  endDate: dateSchema.optional(),
});

const auditPersonSchema = z.object({ id: idSchema, displayName: z.string() });

const auditEventSchema = z.object({
  id: idSchema,
  /** `<recordType>.<verb>`, such as `blog.create`. */
  action: z.string(),
  category: auditCategorySchema,
  createdAt: instantSchema,
  /** Null for the CLI, a job, and a caller who was not signed in. */
  actorUserId: idSchema.nullable(),
  actorRole: roleSchema.nullable(),
  /** Also null when the person has been erased. */
  actor: auditPersonSchema.nullable(),
  targetId: idSchema.nullable(),
  /** Set when `targetId` is a past or present person of the school. */
  targetPerson: auditPersonSchema.nullable(),
});
export const auditEventPageSchema = createPageSchema(auditEventSchema);

export type AuditCategory = z.infer<typeof auditCategorySchema>;
export type AuditEventQuery = z.infer<typeof auditEventQuerySchema>;
export type AuditEventFilter = Omit<AuditEventQuery, 'limit' | 'cursor'>;
export type AuditPerson = z.infer<typeof auditPersonSchema>;
export type AuditEvent = z.infer<typeof auditEventSchema>;
