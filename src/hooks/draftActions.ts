import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFeedback } from './feedback';
import { useOpenScreen } from './navigation';
import { useUserRuntime } from './runtime';
import { useScope } from './scope';
import { cancelSubmission, deleteDraft, discardRecord } from '../services/sync/drafts';
import type { Draft } from '../types/sync';

interface DraftActions {
  openEditor(): Promise<void>;
  /** Asks first. Discarding a stored draft leaves what the user has already submitted. */
  discard(): Promise<void>;
}

export function useDraftActions(draft: Draft<unknown>): DraftActions {
  const { id, scope, editorRoute } = draft;
  const { t } = useTranslation();
  const { sync, preferencesStore } = useUserRuntime();
  const { school, role } = useScope();
  const { confirm } = useFeedback();
  const openScreen = useOpenScreen();

  return {
    async openEditor() {
      if (draft.isDequeuedForEdit) await cancelSubmission(sync, id);
      if (scope.schoolId === school.id && scope.role === role)
        openScreen(editorRoute.name, editorRoute.params);
      // The navigator of the draft's school and role opens `openDraftId` when it mounts.
      else
        preferencesStore.setState({ schoolId: scope.schoolId, role: scope.role, openDraftId: id });
    },
    async discard() {
      const isConfirmed = await confirm({
        title: t('drafts.discardQuestion'),
        message: t('drafts.discardWarning'),
        confirmLabel: t('drafts.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const isStoredDraft = sync.drafts.findItem(id) === draft;
      await (isStoredDraft ? deleteDraft(sync, id) : discardRecord(sync, id));
    },
  };
}

/** The id of the matching draft that was saved last, for a composer that can have several. */
export function useLatestDraftId(isMatch: (draft: Draft) => boolean): string | undefined {
  const { sync } = useUserRuntime();
  return useStore(sync.drafts.store, ({ items }) => items.filter(isMatch).at(-1)?.id);
}
