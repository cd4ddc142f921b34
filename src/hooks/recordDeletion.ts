import type { CopyScope } from '@kvist/contract/documentation';
import { useTranslation } from 'react-i18next';

import { useApiMutation, type ApiMutation } from './api';
import { ASSIGNMENTS_PATH } from './assignments';
import { BLOG_POSTS_PATH } from './blogPosts';
import { useFeedback } from './feedback';
import { HOMEWORK_PATH } from './homework';
import { LOG_ENTRIES_PATH } from './logEntries';
import { PLANS_PATH } from './plans';
import { WEEKLY_LETTERS_PATH } from './weeklyLetters';

const COLLECTION_PATHS = {
  assignments: ASSIGNMENTS_PATH,
  blog: BLOG_POSTS_PATH,
  homework: HOMEWORK_PATH,
  learningLog: LOG_ENTRIES_PATH,
  plans: PLANS_PATH,
  weeklyLetters: WEEKLY_LETTERS_PATH,
};

type Collection = keyof typeof COLLECTION_PATHS;
type DeletionTarget = { id: string } & Partial<CopyScope>;

export function useRestoreRecordMutation(collection: Collection): ApiMutation<DeletionTarget> {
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

/** Deletes a record, and offers Undo. */
export function useDeleteRecordMutation(collection: Collection): ApiMutation<DeletionTarget> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const restoreMutation = useRestoreRecordMutation(collection);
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
