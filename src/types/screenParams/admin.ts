import type { PersonCategory } from '@kvist/contract/admin';
import type { AuditCategory, AuditPerson } from '@kvist/contract/audit';

import type { ListParams } from './common';

export interface AdminPeopleParams {
  selectedId?: string;
  category?: PersonCategory;
}

export interface AuditLogParams {
  selectedId?: string;
  category?: AuditCategory;
  person?: AuditPerson;
  startDate?: string;
  endDate?: string;
}

export type AdminScreenParams = {
  AdminGroups: ListParams;
  AdminPeople: AdminPeopleParams | undefined;
  AuditLog: AuditLogParams | undefined;
};
