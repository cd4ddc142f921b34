import type { SearchResult } from '@kvist/contract/search';
import { Keyboard } from 'react-native';

import { useOpenLink, useSelectRecord } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope, type Scope } from '../../hooks/scope';
import type { ScreenRoute } from '../../types/navigation';

function getPersonRoute({ id, childId, role }: SearchResult): ScreenRoute {
  if (role === 'child') return { name: 'LearningLog', params: { selectedId: id } };
  if (role === 'student') return { name: 'Students', params: { selectedId: id } };
  return { name: 'GroupMembers', params: { selectedId: childId } };
}

function findStaffGroupId(
  { group, groups }: Scope,
  { groupId, childId }: SearchResult
): string | undefined {
  return [group, ...groups].find(
    candidate => candidate?.id === groupId || candidate?.children?.some(({ id }) => id === childId)
  )?.id;
}

/** Returns a function that opens a result under the group or child that it belongs to. */
export function useOpenSearchResult(): (result: SearchResult) => void {
  const { preferencesStore } = useUserRuntime();
  const scope = useScope();
  const openLink = useOpenLink();
  const selectRecord = useSelectRecord();
  return result => {
    Keyboard.dismiss();
    const groupId = scope.isStaff && findStaffGroupId(scope, result);
    if (groupId) preferencesStore.setState({ groupId });
    if (scope.role === 'parent' && result.childId)
      preferencesStore.setState({ childId: result.childId });
    const { kind, id, threadId } = result;
    if (kind === 'person') {
      const { name, params } = getPersonRoute(result);
      openLink(name, params);
    } else {
      selectRecord(kind === 'message' ? 'thread' : kind, threadId ?? id);
    }
  };
}
