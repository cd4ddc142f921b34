import { isStaffRole } from '@kvist/contract/roles';
import { useMemo, type ReactElement } from 'react';

import { MainNavigator } from './MainNavigator';
import { ScopeProvider } from './ScopeProvider';
import { usePurgeOnAccessLoss } from '../hooks/accessLoss';
import { useLocaleSync } from '../hooks/account';
import { useProfile } from '../hooks/people';
import { useAuthState, usePreferences, useSettings, useUserRuntime } from '../hooks/runtime';
import { RequestScopeContext } from '../hooks/scope';
import { PinSetupScreen } from '../screens/auth/PinSetupScreen';
import { SchoolPickerScreen } from '../screens/auth/SchoolPickerScreen';
import { listRoleKeys } from '../services/cache/userCache';

/** Shows the steps between sign-in and Home, until a school and role are active. */
export function SchoolGate(): ReactElement {
  const { session } = useUserRuntime();
  const profile = useProfile();
  const preferredSchoolId = usePreferences(state => state.schoolId);
  const preferredRole = usePreferences(state => state.role);
  const isSharedTablet = useSettings(state => state.isSharedTablet);
  const hasPin = useAuthState(state =>
    state.sharedAccounts.some(({ token }) => token === session.token)
  );
  usePurgeOnAccessLoss(listRoleKeys(profile.schools).map(id => ({ id })));
  useLocaleSync(profile.user);

  const options = useMemo(
    () =>
      profile.schools.flatMap(school =>
        school.roles.map(role => ({ school, role, requestScope: { schoolId: school.id, role } }))
      ),
    [profile.schools]
  );
  const preferredOption = options.find(
    ({ school, role }) => school.id === preferredSchoolId && role === preferredRole
  );
  const active = options.length === 1 ? options[0] : preferredOption;

  if (isSharedTablet && !hasPin && options.some(({ role }) => isStaffRole(role)))
    return <PinSetupScreen />;
  if (!active) return <SchoolPickerScreen schools={profile.schools} />;
  return (
    <RequestScopeContext key={`${active.school.id} ${active.role}`} value={active.requestScope}>
      <ScopeProvider profile={profile} school={active.school} role={active.role}>
        <MainNavigator />
      </ScopeProvider>
    </RequestScopeContext>
  );
}
