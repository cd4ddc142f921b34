import type { SearchResult } from '@kvist/contract/search';

import { useOpenScreen } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope, type Scope } from '../../hooks/scope';
import type { ScreenRoute } from '../../types/navigation';

function getResultRoute({ id, kind, threadId, childId, role }: SearchResult): ScreenRoute {
  const params = { selectedId: id };
  switch (kind) {
    case 'blog':
      return { name: 'Blog', params };
    case 'log':
      return { name: 'LogEntry', params };
    case 'plan':
      return { name: 'Planning', params };
    case 'assignment':
      return { name: 'Assignments', params };
    case 'homework':
      return { name: 'HomeworkAndLetters', params };
    case 'weeklyLetter':
      return { name: 'WeeklyLetters', params };
    case 'message':
      return { name: 'Messages', params: { selectedId: threadId } };
    case 'broadcast':
      return { name: 'Messages', params: { ...params, isBroadcast: true } };
    case 'person':
      if (role === 'child') return { name: 'LearningLog', params };
      if (role === 'student') return { name: 'Students', params };
      return { name: 'GroupMembers', params: { selectedId: childId } };
  }
}

function findStaffGroupId(
  { group, groups }: Scope,
  { groupId, childId }: SearchResult
): string | undefined {
  return [group, ...groups].find(
    candidate => candidate?.id === groupId || candidate?.children?.some(({ id }) => id === childId)
  )?.id;
}

/** Returns a function that opens a result on its own screen, under the group or child it belongs to. */
export function useOpenSearchResult(): (result: SearchResult) => void {
  const { preferencesStore } = useUserRuntime();
  const scope = useScope();
  const openScreen = useOpenScreen();
  return result => {
    const groupId = scope.isStaff && findStaffGroupId(scope, result);
    if (groupId) preferencesStore.setState({ groupId });
    if (scope.role === 'parent' && result.childId)
      preferencesStore.setState({ childId: result.childId });
    const { name, params } = getResultRoute(result);
    openScreen(name, params);
  };
}
