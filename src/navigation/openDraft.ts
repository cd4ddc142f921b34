import {
  findFocusedRoute,
  type InitialState,
  type NavigationState,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate';

import { SCREENS } from './screenRegistry';
import { getTabNames } from '../config/tabs';
import type { Scope } from '../hooks/scope';
import { findEditableDraft } from '../services/sync/drafts';
import type { UserRuntime } from '../services/userRuntime';
import type { ScreenName } from '../types/navigation';
import type { Draft } from '../types/sync';

function findOpenDraft({ preferencesStore, sync }: UserRuntime): Draft | undefined {
  const { openDraftId } = preferencesStore.getState();
  return openDraftId ? findEditableDraft(sync, openDraftId) : undefined;
}

/** Reopens the draft that was open when the app was closed, locked or signed out. */
export function getInitialState(
  runtime: UserRuntime,
  { school, role }: Scope
): InitialState | undefined {
  const draft = findOpenDraft(runtime);
  if (draft?.scope.schoolId !== school.id || draft.scope.role !== role || draft.scope.childId)
    return undefined;
  const { editorRoute } = draft;
  const isTab = getTabNames(school.kind, role).includes(editorRoute.name);
  return {
    routes: isTab
      ? [{ name: 'Tabs', state: { routes: [editorRoute] } }]
      : [{ name: 'Tabs' }, editorRoute],
  };
}

/** Only navigating away closes a draft, so it stays open through a crash, a lock or a sign-in. */
export function updateOpenDraft(runtime: UserRuntime, state: NavigationState): void {
  if (runtime.preferencesStore.getState().openDraftId === null) return;
  const hasEditor = state.routes.some(({ name }) => SCREENS[name as ScreenName]?.isEditor);
  const { name, params } = findFocusedRoute(state) ?? {};
  const showsDraft = isEqual({ name, params }, findOpenDraft(runtime)?.editorRoute);
  if (!hasEditor && !showsDraft) runtime.preferencesStore.setState({ openDraftId: null });
}
