import { isStaffRole, STAFF_ROLES, type Role } from '@kvist/contract/roles';
import type { SearchKind } from '@kvist/contract/search';
import { uniq } from 'es-toolkit';
import type { Knex } from 'knex';

import type { Principal, RequestContext } from '../context';
import { ASSIGNMENT_PERMISSIONS, assignmentAccess } from './assignments';
import { BLOG_PERMISSIONS, blogPostAccess } from './blog';
import { HOMEWORK_PERMISSIONS, homeworkAccess } from './homework';
import { LEARNING_LOG_PERMISSIONS, logEntryAccess } from './learningLog';
import {
  broadcastAccess,
  receivedBroadcastAccess,
  MESSAGE_PERMISSIONS,
  messageAccess,
} from './messages';
import { PERMISSIONS, type PermissionTable } from './permissions';
import { PLAN_PERMISSIONS, planAccess } from './plans';
import type { RecordAccess } from './recordAccess';
import { WEEKLY_LETTER_PERMISSIONS, weeklyLetterAccess } from './weeklyLetters';
import { buildSql, joinFilters } from '../db/query';

export const SEARCH_PERMISSIONS = {
  search: [...STAFF_ROLES, 'parent', 'student'],
} satisfies PermissionTable;

export interface SearchSource {
  kind: SearchKind;
  access: RecordAccess;
  roles: readonly Role[];
}

/** `access.type` is the value of `search_documents.type`. */
const SEARCH_SOURCES: SearchSource[] = [
  { kind: 'blog', access: blogPostAccess, roles: BLOG_PERMISSIONS.read },
  { kind: 'log', access: logEntryAccess, roles: LEARNING_LOG_PERMISSIONS.use },
  { kind: 'plan', access: planAccess, roles: PLAN_PERMISSIONS.read },
  { kind: 'assignment', access: assignmentAccess, roles: ASSIGNMENT_PERMISSIONS.read },
  { kind: 'homework', access: homeworkAccess, roles: HOMEWORK_PERMISSIONS.read },
  { kind: 'weeklyLetter', access: weeklyLetterAccess, roles: WEEKLY_LETTER_PERMISSIONS.read },
  { kind: 'message', access: messageAccess, roles: MESSAGE_PERMISSIONS.useThreads },
  { kind: 'broadcast', access: broadcastAccess, roles: MESSAGE_PERMISSIONS.useBroadcasts },
  { kind: 'message', access: receivedBroadcastAccess, roles: ['parent'] },
];

export function listSearchSources({ role }: Principal): SearchSource[] {
  return SEARCH_SOURCES.filter(source => source.roles.includes(role));
}

export function canSearchStaffNotes({ role }: Principal): boolean {
  return isStaffRole(role);
}

export function canSearchPeople({ role }: Principal): boolean {
  return PERMISSIONS.listGroupMembers.some(allowedRole => allowedRole === role);
}

/** Narrows `search_documents` cheaply to the principal's groups and children. It grants nothing. */
export function buildCandidateFilter(
  { db, principal }: RequestContext,
  sources: SearchSource[]
): Knex.Raw {
  const { role, groupIds, childIds, membershipPeriods } = principal;
  const scopeIds = uniq([
    ...groupIds,
    ...childIds,
    ...membershipPeriods.map(({ groupId }) => groupId),
  ]);
  return joinFilters(db, [
    buildSql(db, 'scope_ids && :scopeIds and type = any(:types)', {
      scopeIds,
      types: sources.map(source => source.access.type),
    }),
    !isStaffRole(role) &&
      buildSql(db, `type <> 'message' or scope_ids && :childIds`, {
        childIds,
      }),
  ]);
}

/** Applies the read filter of its type to the record of the row that is aliased as `document`. */
export function buildDocumentReadFilter(
  context: RequestContext,
  sources: SearchSource[]
): Knex.Raw {
  const branches = sources.map(({ access }) =>
    buildSql(
      context.db,
      `when :type then (select :readFilter from ${access.table} where id = document.id)`,
      { type: access.type, readFilter: access.buildReadFilter(context) }
    )
  );
  return context.db.raw(`case document.type ${branches.map(() => '?').join(' ')} end`, branches);
}
