import { classOverviewPageSchema, type ClassOverviewRow } from '@kvist/contract/assessments';
import { MAX_PAGE_SIZE } from '@kvist/contract/limits';
import { matrixPageSchema, matrixSchema, type Matrix } from '@kvist/contract/matrices';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useListedRecordQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';

export const MATRICES_PATH = '/matrices';

export function useMatricesQuery(enabled: boolean = true): ListQueryResult<Matrix> {
  return useApiListQuery({
    path: MATRICES_PATH,
    params: { limit: MAX_PAGE_SIZE },
    schema: matrixPageSchema,
    enabled,
  });
}

/** Sends no request without an `id`. */
export function useMatrixQuery(id: string | null | undefined): RecordQueryResult<Matrix> {
  return useListedRecordQuery({
    collectionPath: MATRICES_PATH,
    id: id ?? '',
    schema: matrixSchema,
    enabled: Boolean(id),
  });
}

export function useClassOverviewQuery(
  matrixId: string | null,
  groupId: string
): ListQueryResult<ClassOverviewRow> {
  return useApiListQuery({
    path: `${MATRICES_PATH}/${matrixId}/class-overview`,
    params: { groupId },
    schema: classOverviewPageSchema,
    enabled: matrixId !== null,
  });
}

export function useDeleteMatrixMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${MATRICES_PATH}/${id}` }),
    invalidatedPaths: [MATRICES_PATH],
    onSuccess: () => showSuccess(t('matrices.deleted')),
  });
}
