import {
  activationCodeSchema,
  profileSchema,
  type ActivationCode,
  type Profile,
} from '@kvist/contract/auth';
import {
  groupMemberPageSchema,
  groupPageSchema,
  linkedChildPageSchema,
  type Group,
  type GroupChild,
  type GroupMember,
  type LinkedChild,
} from '@kvist/contract/people';
import { uniqBy } from 'es-toolkit/array';
import { useEffect } from 'react';

import {
  useApiListQuery,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ListQueryResult,
} from './api';
import { useServices, useUserRuntime } from './runtime';
import { useScope } from './scope';
import { saveCachedProfile } from '../services/cache/userCache';

/** The profile from sign-in, replaced by the server's current one when that arrives. */
export function useProfile(): Profile {
  const services = useServices();
  const { session } = useUserRuntime();
  const { data: profile } = useApiQuery({ path: '/me', schema: profileSchema });

  useEffect(() => {
    if (profile) void saveCachedProfile(services, profile);
  }, [services, profile]);

  return profile ?? session;
}

export function useGroupsQuery(enabled: boolean = true): ListQueryResult<Group> {
  return useApiListQuery({ path: '/groups', schema: groupPageSchema, enabled });
}

export function useLinkedChildrenQuery(enabled: boolean = true): ListQueryResult<LinkedChild> {
  return useApiListQuery({
    path: '/children',
    schema: linkedChildPageSchema,
    enabled,
    isScoped: false,
  });
}

export function useGroupMembersQuery(groupId: string | undefined): ListQueryResult<GroupMember> {
  return useApiListQuery({ path: '/users', params: { groupId }, schema: groupMemberPageSchema });
}

/** The children in all of the staff member's groups, the active group first. Works offline. */
export function useStaffChildren(): GroupChild[] {
  const { group, groups } = useScope();
  return uniqBy(
    [group, ...groups].flatMap(candidate => candidate?.children ?? []),
    child => child.id
  );
}

export function useIssueActivationCodeMutation(): ApiMutation<string, ActivationCode> {
  return useApiMutation({
    buildRequest: userId => ({
      method: 'post',
      path: `/users/${userId}/activation-code`,
      schema: activationCodeSchema,
    }),
    invalidatedPaths: [],
    showsErrorToast: false,
  });
}

/** The group's children, and any selected child from another of the staff member's groups. */
export function useChildOptions(group: Group | undefined, selectedIds: string[]): GroupChild[] {
  return useStaffChildren().filter(
    child => selectedIds.includes(child.id) || group?.children?.some(({ id }) => id === child.id)
  );
}
