import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssessmentCard } from '../../components/assessments/AssessmentCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useAssessmentQuery } from '../../hooks/assessments';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function AssessmentScreen({ route }: ScreenProps<'Assessment'>): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const openScreen = useOpenScreen();
  const query = useAssessmentQuery(route.params.selectedId);
  return (
    <>
      <ScreenHeader title={t('assessments.title')} subtitle={query.data?.subject} />
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? <AssessmentCard assessment={query.data} /> : <QueryFallback query={query} />}
        {!isStaff && (
          <Button
            variant="outline"
            label={t('progress.showAll')}
            onPress={() => openScreen('Progress', {})}
          />
        )}
      </ScrollContent>
    </>
  );
}
