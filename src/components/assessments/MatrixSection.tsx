import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MatrixView } from './MatrixView';
import { useMatrixQuery } from '../../hooks/matrices';
import { QueryFallback } from '../ui/QueryFallback';
import { Section } from '../ui/Section';

/** Loads and shows the matrix that a record links to. */
export function MatrixSection({ matrixId }: { matrixId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useMatrixQuery(matrixId);
  return (
    <Section title={t('matrices.sectionTitle')}>
      {query.data ? <MatrixView criteria={query.data.criteria} /> : <QueryFallback query={query} />}
    </Section>
  );
}
