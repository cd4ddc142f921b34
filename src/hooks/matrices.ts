import {
  classOverviewPageSchema,
  type ClassOverviewRow,
  type Marks,
} from '@kvist/contract/assessments';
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

export function useMatricesQuery(): ListQueryResult<Matrix> {
  return useApiListQuery({
    path: MATRICES_PATH,
    params: { limit: MAX_PAGE_SIZE },
    schema: matrixPageSchema,
  });
}

export function useMatrixQuery(
  id: string | null,
  enabled: boolean = id !== null
): RecordQueryResult<Matrix> {
  return useListedRecordQuery({
    collectionPath: MATRICES_PATH,
    id: id ?? '',
    schema: matrixSchema,
    enabled,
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

/** One student's latest marks. They are loaded for the whole group, once for all its students. */
export function useLatestMarks(
  matrixId: string | null,
  groupId: string,
  studentId: string
): Marks | undefined {
  return useClassOverviewQuery(matrixId, groupId).data?.find(({ id }) => id === studentId)?.marks;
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
