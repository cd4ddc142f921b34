import type { Profile, School } from '@kvist/contract/auth';
import type { ScopeQuery } from '@kvist/contract/common';
import type { Group, LinkedChild } from '@kvist/contract/people';
import type { Role } from '@kvist/contract/roles';
import { createContext } from 'react';

import { useRequiredContext } from './runtime';
import type { RequestScope } from '../types/sync';

/** Who is acting, in which school and role, and for which group or child. */
export interface Scope extends Profile {
  school: School;
  role: Role;
  isStaff: boolean;
  /** The groups of staff, students and administrators. Empty for guardians. */
  groups: Group[];
  /** The active group of staff. */
  group?: Group;
  /** A guardian's children in all schools. */
  children: LinkedChild[];
  /** A guardian's active child. */
  child?: LinkedChild;
  /** The query params that narrow a list to the active group or child. */
  listParams: ScopeQuery;
}

export const ScopeContext = createContext<Scope | null>(null);
/** Undefined above the school picker, where requests carry no scope headers. */
export const RequestScopeContext = createContext<RequestScope | undefined>(undefined);

export function useScope(): Scope {
  return useRequiredContext(ScopeContext, 'ScopeContext');
}
