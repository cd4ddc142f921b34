import type { CopyScope } from '@kvist/contract/documentation';
import { useTranslation } from 'react-i18next';

import { useApiMutation, type ApiMutation } from './api';
import { BLOG_POSTS_PATH } from './blogPosts';
import { useFeedback } from './feedback';
import { LOG_ENTRIES_PATH } from './logEntries';

const COLLECTION_PATHS = { blog: BLOG_POSTS_PATH, learningLog: LOG_ENTRIES_PATH };

type Collection = keyof typeof COLLECTION_PATHS;
type DeletionTarget = { id: string } & Partial<CopyScope>;

export function useRestoreDocumentationMutation(
  collection: Collection
): ApiMutation<DeletionTarget> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: ({ id, ...params }) => ({
      method: 'post',
      path: `${COLLECTION_PATHS[collection]}/${id}/restore`,
      params,
    }),
    onSuccess: () => showSuccess(t(`${collection}.restored`)),
  });
}

/** Deletes a blog post or log entry, and offers Undo. */
export function useDeleteDocumentationMutation(
  collection: Collection
): ApiMutation<DeletionTarget> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const restoreMutation = useRestoreDocumentationMutation(collection);
  return useApiMutation({
    buildRequest: ({ id, ...params }) => ({
      method: 'delete',
      path: `${COLLECTION_PATHS[collection]}/${id}`,
      params,
    }),
    onSuccess: (_, target) =>
      showSuccess(t(`${collection}.deleted`), {
        label: t('common.undo'),
        onPress: () => restoreMutation.mutate(target),
      }),
  });
}
