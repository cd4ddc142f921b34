import type { Profile, School } from '@kvist/contract/auth';
import { isStaffRole, type Role } from '@kvist/contract/roles';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/ui/Button';
import { QueryFallback } from '../components/ui/QueryFallback';
import { usePurgeOnAccessLoss } from '../hooks/accessLoss';
import { useGoalPreload } from '../hooks/goals';
import { useGroupsQuery, useLinkedChildrenQuery } from '../hooks/people';
import { useAppRuntime, usePreferences, useUserRuntime } from '../hooks/runtime';
import { ScopeContext, type Scope } from '../hooks/scope';
import { signOut } from '../services/auth/signOut';

interface ScopeProviderProps {
  profile: Profile;
  school: School;
  role: Role;
  children: ReactNode;
}

/** Resolves the active group or child, and provides the `Scope` that every screen reads. */
export function ScopeProvider({
  profile,
  school,
  role,
  children,
}: ScopeProviderProps): ReactElement {
  const { t } = useTranslation();
  const appRuntime = useAppRuntime();
  const { preferencesStore } = useUserRuntime();
  const preferredGroupId = usePreferences(state => state.groupId);
  const preferredChildId = usePreferences(state => state.childId);
  const isGuardian = role === 'parent';
  const groupsQuery = useGroupsQuery(!isGuardian);
  const childrenQuery = useLinkedChildrenQuery(isGuardian);
  const query = isGuardian ? childrenQuery : groupsQuery;
  usePurgeOnAccessLoss(query.data);
  useGoalPreload(isStaffRole(role));

  const scope = useMemo((): Scope => {
    const isStaff = isStaffRole(role);
    const groups = groupsQuery.data ?? [];
    const linkedChildren = (isGuardian && childrenQuery.data) || [];
    const schoolChildren = linkedChildren.filter(child => child.schoolId === school.id);
    const group = isStaff
      ? (groups.find(({ id }) => id === preferredGroupId) ?? groups[0])
      : undefined;
    const child = schoolChildren.find(({ id }) => id === preferredChildId) ?? schoolChildren[0];
    const listParams = { groupId: group?.id, childId: child?.id };
    return {
      user: profile.user,
      schools: profile.schools,
      school,
      role,
      isStaff,
      groups,
      group,
      children: linkedChildren,
      child,
      listParams,
    };
  }, [
    profile,
    school,
    role,
    isGuardian,
    groupsQuery.data,
    childrenQuery.data,
    preferredGroupId,
    preferredChildId,
  ]);

  if (query.data) return <ScopeContext value={scope}>{children}</ScopeContext>;
  return (
    <View className="w-full max-w-[820px] flex-1 self-center px-4 py-12">
      <QueryFallback query={query} />
      {!query.isFetching && (
        <>
          {profile.schools.flatMap(({ roles }) => roles).length > 1 && (
            <Button
              variant="text"
              label={t('scope.chooseSchool')}
              onPress={() => preferencesStore.setState({ schoolId: null })}
            />
          )}
          <Button
            variant="text"
            label={t('settings.signOut')}
            onPress={() => signOut(appRuntime, {})}
          />
        </>
      )}
    </View>
  );
}
