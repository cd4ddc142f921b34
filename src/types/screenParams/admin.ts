import type { ListParams } from './common';

export type AdminScreenParams = {
  AdminGroups: ListParams;
  AdminPeople: ListParams;
  AuditLog: ListParams;
};
