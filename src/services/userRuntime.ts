import type { Session } from '@kvist/contract/auth';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array';
import type { StoreApi } from 'zustand';

import { createCollectionStore } from '../store/collectionStore';
import { createEditorOwnerStore, type EditorOwners } from '../store/editorOwnerStore';
import { createPreferencesStore, type PreferencesState } from '../store/preferencesStore';
import { createSearchStore, type SearchState } from '../store/searchStore';
import { getUserKeyPrefix } from '../store/storageKeys';
import type { Draft, QueueItem } from '../types/sync';
import { createApiClient, type ApiClient } from './api/client';
import type { AppRuntime } from './appRuntime';
import { signOut } from './auth/signOut';
import { createUserQueryCache, type UserQueryCache } from './cache/queryCache';
import { deleteSubmittedDrafts } from './sync/drafts';
import { createImportTargets, type ImportTargets } from './sync/importTargets';
import { createQueueRunner, type QueueRunner } from './sync/queueRunner';
import type { SyncContext } from './sync/syncContext';

/** Everything that holds one signed-in user's data. */
export interface UserRuntime {
  session: Session;
  api: ApiClient;
  cache: UserQueryCache;
  preferencesStore: StoreApi<PreferencesState>;
  editorOwnerStore: StoreApi<EditorOwners>;
  importTargets: ImportTargets;
  searchStore: StoreApi<SearchState>;
  sync: SyncContext;
  queueRunner: QueueRunner;
  dispose(): void;
}

export async function createUserRuntime(app: AppRuntime, session: Session): Promise<UserRuntime> {
  const { apiUrl, services, authStore, toastStore, i18n } = app;
  const userId = session.user.id;
  const api = createApiClient({
    apiUrl,
    token: session.token,
    onUnauthorized() {
      // A late 401 must not sign out whoever has signed in since.
      if (authStore.getState().session === session) void signOut(app, { reason: 'sessionExpired' });
    },
  });
  const [cache, preferencesStore, drafts, queue] = await Promise.all([
    createUserQueryCache(services, userId),
    createPreferencesStore(services.storage, userId),
    createCollectionStore<Draft>(services.storage, getUserKeyPrefix(userId, 'draft')),
    createCollectionStore<QueueItem>(services.storage, getUserKeyPrefix(userId, 'queue')),
  ]);
  // Storage lists its keys in no order.
  drafts.store.setState({ items: sortBy(drafts.listItems(), ['updatedAt']) });
  const sync = { api, files: services.files, drafts, queue };
  await deleteSubmittedDrafts(sync);

  const queueRunner = createQueueRunner(sync, {
    isOnline: () => onlineManager.isOnline(),
    onAcknowledged: () => cache.invalidatePaths(),
    onRejected() {
      toastStore.setState({ toast: { kind: 'error', message: i18n.t('drafts.rejectedToast') } });
      // A refusal usually means that the item was built from stale data.
      void cache.invalidatePaths();
    },
  });
  const unsubscribeFromNetwork = onlineManager.subscribe(queueRunner.flushSyncQueue);
  const unsubscribeFromFocus = focusManager.subscribe(queueRunner.flushSyncQueue);
  void queueRunner.flushSyncQueue();

  function dispose(): void {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    queueRunner.stop();
    cache.close();
    // A toast's action, such as Undo, would run with this user's token.
    toastStore.setState({ toast: null });
    app.shareInbox.store.setState({ target: null });
  }

  return {
    session,
    api,
    cache,
    preferencesStore,
    editorOwnerStore: createEditorOwnerStore(),
    importTargets: createImportTargets(),
    searchStore: createSearchStore(),
    sync,
    queueRunner,
    dispose,
  };
}
