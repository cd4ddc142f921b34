import { useTranslation } from 'react-i18next';

import { useApiMutation, type ApiMutation } from './api';
import { useFeedback } from './feedback';
import { HOMEWORK_PATH } from './homework';
import { PLANS_PATH } from './plans';
import { WEEKLY_LETTERS_PATH } from './weeklyLetters';

const COLLECTION_PATHS = {
  homework: HOMEWORK_PATH,
  plans: PLANS_PATH,
  weeklyLetters: WEEKLY_LETTERS_PATH,
};

export type GroupMaterialKind = keyof typeof COLLECTION_PATHS;

export function useRestoreMaterialMutation(kind: GroupMaterialKind): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'post', path: `${COLLECTION_PATHS[kind]}/${id}/restore` }),
    onSuccess: () => showSuccess(t(`${kind}.restored`)),
  });
}

export function useDeleteMaterialMutation(kind: GroupMaterialKind): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: restoreRecord } = useRestoreMaterialMutation(kind);
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${COLLECTION_PATHS[kind]}/${id}` }),
    onSuccess: (_, id) =>
      showSuccess(t(`${kind}.deleted`), {
        label: t('common.undo'),
        onPress: () => restoreRecord(id),
      }),
  });
}
