import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';

import { useOpenScreen } from '../../hooks/navigation';
import { useAppRuntime, useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import type { ShareTarget } from '../../types/shares';

/** Each function closes the chooser and opens an editor, which takes the shared items. */
interface ShareTargets {
  openNewRecord(editorName: 'BlogPostEditor' | 'ThreadEditor'): void;
  openLogEntry(ownerUserId: string): void;
  openSubmission(assignmentId: string): void;
  openThread(threadId: string): void;
}

export function useShareTargets(): ShareTargets {
  const { shareInbox } = useAppRuntime();
  const { preferencesStore } = useUserRuntime();
  const { role } = useScope();
  const navigation = useNavigation();
  const routes = useNavigationState(state => state.routes);
  const openScreen = useOpenScreen();
  const setTarget = (target: ShareTarget): void => shareInbox.store.setState({ target });

  function openNewRecord(
    name: 'BlogPostEditor' | 'ThreadEditor' | 'LogEntryEditor',
    params: object = {}
  ): void {
    const recordId = randomUUID();
    setTarget({
      editorRoute: { name, params: { recordId } },
      textFieldName: 'body',
      newRecordId: recordId,
    });
    navigation.dispatch(StackActions.replace(name, { ...params, recordId }));
  }

  return {
    openNewRecord,
    openLogEntry(ownerUserId) {
      // A guardian's editor writes to the active child's log.
      if (role === 'parent') preferencesStore.setState({ childId: ownerUserId });
      openNewRecord('LogEntryEditor', { ownerUserIds: [ownerUserId] });
    },
    openSubmission(recordId) {
      const editorRoute = { name: 'SubmissionEditor', params: { recordId } } as const;
      setTarget({ editorRoute, textFieldName: 'text' });
      // Two editors of one draft would overwrite each other, so an open one is reused.
      const openIndex = routes.findIndex(({ name, params }) =>
        isEqual({ name, params }, editorRoute)
      );
      navigation.dispatch(
        openIndex === -1
          ? StackActions.replace(editorRoute.name, editorRoute.params)
          : StackActions.pop(routes.length - 1 - openIndex)
      );
    },
    openThread(selectedId) {
      setTarget({
        editorRoute: { name: 'Messages', params: { selectedId } },
        textFieldName: 'body',
      });
      openScreen('Messages', { selectedId });
    },
  };
}
