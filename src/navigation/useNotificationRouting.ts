import type { PushData } from '@kvist/contract/notifications';
import { useEffect, useEffectEvent } from 'react';

import { SCREEN_NAMES, SCREENS } from './screenRegistry';
import { useFeedback } from '../hooks/feedback';
import { useIsForeground } from '../hooks/foreground';
import { useOpenScreen } from '../hooks/navigation';
import { useAppRuntime, useUserRuntime } from '../hooks/runtime';
import { useScope, type Scope } from '../hooks/scope';
import { lockSharedTablet } from '../services/auth/signOut';
import { AppError } from '../utils/errors';

/** A group or child that the user no longer has cannot become active, and is not waited for. */
function needsScopeChange(scope: Scope, { schoolId, role, groupId, childId }: PushData): boolean {
  if (schoolId !== scope.school.id || role !== scope.role) return true;
  return scope.isStaff
    ? groupId !== scope.group?.id && scope.groups.some(({ id }) => id === groupId)
    : childId !== scope.child?.id &&
        scope.children.some(child => child.id === childId && child.schoolId === schoolId);
}

function findAccessError({ user, schools }: Scope, tap: PushData): AppError | undefined {
  if (tap.userId !== user.id) {
    return new AppError('push_for_other_user', `The push is for userId (${tap.userId})`);
  }
  if (!schools.some(({ id, roles }) => id === tap.schoolId && roles.includes(tap.role))) {
    return new AppError('no_membership', `No role (${tap.role}) in schoolId (${tap.schoolId})`);
  }
  return undefined;
}

/**
 * Opens the record of a tapped push. The push service holds the tap until then, so it outlasts a
 * cold start, sign-in, and the remount that a change of school or user causes.
 */
export function useNotificationRouting(): void {
  const appRuntime = useAppRuntime();
  const { preferencesStore, cache } = useUserRuntime();
  const scope = useScope();
  const openScreen = useOpenScreen();
  const { showError } = useFeedback();
  // A shared tablet may lock on its return to the foreground, so a tap waits for that.
  const isForeground = useIsForeground();
  const { push } = appRuntime.services;

  function openTap(tap: PushData): void {
    const accessError = findAccessError(scope, tap);
    if (accessError) {
      push.clearLastTap();
      showError(accessError);
    } else if (needsScopeChange(scope, tap)) {
      const { schoolId, role, groupId = null, childId = null } = tap;
      preferencesStore.setState({ schoolId, role, groupId, childId });
    } else {
      push.clearLastTap();
      void cache.invalidatePaths();
      const screenName = SCREEN_NAMES.find(name =>
        SCREENS[name].notificationKinds?.includes(tap.kind)
      );
      if (screenName) openScreen(screenName, { selectedId: tap.id });
    }
  }

  const openLastTap = useEffectEvent(() => {
    const tap = push.getLastTap();
    if (tap) openTap(tap);
  });
  const handleTap = useEffectEvent((tap: PushData) => {
    const { sharedAccounts } = appRuntime.authStore.getState();
    const isForColleague =
      tap.userId !== scope.user.id && sharedAccounts.some(({ userId }) => userId === tap.userId);
    if (isForColleague) void lockSharedTablet(appRuntime);
    else if (isForeground) openTap(tap);
  });

  useEffect(() => {
    if (isForeground) openLastTap();
  }, [isForeground, scope.group?.id, scope.child?.id]);
  useEffect(() => push.onTap(tap => handleTap(tap)), [push]);
}
