import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useUserRuntime } from '../../hooks/runtime';

interface ExclusiveEditorProps {
  draftKey: string;
  children: ReactNode;
}

/**
 * Mounts its children only on the last focused of the screens that edit `draftKey`. An editor reads
 * its draft when it mounts, so a second one would overwrite the draft with stale content.
 */
export function ExclusiveEditor({ draftKey, children }: ExclusiveEditorProps): ReactNode {
  const { editorOwnerStore } = useUserRuntime();
  const id = useId();
  const ownerId = useStore(editorOwnerStore, owners => owners[draftKey] ?? id);

  useFocusEffect(
    useCallback(
      () => editorOwnerStore.setState({ [draftKey]: id }),
      [editorOwnerStore, draftKey, id]
    )
  );
  useEffect(
    () => () => {
      if (editorOwnerStore.getState()[draftKey] === id) {
        editorOwnerStore.setState({ [draftKey]: undefined });
      }
    },
    [editorOwnerStore, draftKey, id]
  );

  return ownerId === id ? children : null;
}
