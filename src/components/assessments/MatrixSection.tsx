import type { MatrixProgress } from '@kvist/contract/assessments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MatrixView } from './MatrixView';
import { useMatrixQuery } from '../../hooks/matrices';
import { useOpenLink } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { QueryFallback } from '../ui/QueryFallback';
import { Section } from '../ui/Section';

interface MatrixSectionProps {
  matrixId: string;
  progress?: MatrixProgress;
}

/** Loads and shows the matrix that a record links to. */
export function MatrixSection({ matrixId, progress }: MatrixSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const openLink = useOpenLink();
  const query = useMatrixQuery(matrixId);
  // A marked criterion keeps the wording that it had when it was assessed.
  const criteria = query.data?.criteria.map(
    criterion => progress?.criteria.find(({ id }) => id === criterion.id) ?? criterion
  );
  const assessAction = {
    label: t('matrices.assess'),
    onPress: () => openLink('Matrices', { selectedId: matrixId, initialView: 'class' }),
  };
  return (
    <Section title={t('matrices.sectionTitle')} action={isStaff ? assessAction : undefined}>
      {criteria ? (
        <MatrixView
          criteria={criteria}
          marks={progress?.marks}
          previousMarks={progress?.previousMarks}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Section>
  );
}
