import type { Matrix } from '@kvist/contract/matrices';
import { compact, sortBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatricesQuery, useMatrixQuery } from './matrices';

interface MatrixOptions {
  matrices: Matrix[];
  options: { value: string; label: string; description: string }[];
}

/** Loads all of the school's matrices for a picker. `selectedId` is included even if it is deleted. */
export function useMatrixOptions(selectedId: string | null): MatrixOptions {
  const { t } = useTranslation();
  const {
    data: listedMatrices = [],
    hasNextPage,
    fetchStatus,
    isError,
    fetchNextPage,
  } = useMatricesQuery();
  const selectedMatrix = useMatrixQuery(selectedId).data;
  const otherMatrices = listedMatrices.filter(({ id }) => id !== selectedId);
  const matrices = sortBy(compact([selectedMatrix, ...otherMatrices]), ['subject', 'title']);

  useEffect(() => {
    if (hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [hasNextPage, fetchStatus, isError, fetchNextPage]);

  const options = matrices.map(({ id, subject, title, criteria }) => ({
    value: id,
    label: compact([subject, title]).join(' · '),
    description: t('matrices.criterionCount', { count: criteria.length }),
  }));
  return { matrices, options };
}
