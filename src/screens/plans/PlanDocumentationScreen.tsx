import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentationTile } from './DocumentationTile';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryList } from '../../components/ui/QueryList';
import { useIsTablet } from '../../hooks/layout';
import { usePlanDocumentationQuery } from '../../hooks/plans';
import type { ScreenProps } from '../../types/navigation';

export function PlanDocumentationScreen({
  route: { params },
}: ScreenProps<'PlanDocumentation'>): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const query = usePlanDocumentationQuery(params.planId);
  return (
    <View className="w-full max-w-[820px] flex-1 self-center">
      <ScreenHeader title={t('plans.documentation')} subtitle={params.planTitle} />
      <QueryList
        query={query}
        items={query.data}
        columnCount={isTablet ? 4 : 2}
        skeletonShape="photoCards"
        renderItem={record => <DocumentationTile record={record} />}
        emptyState={{ icon: Sprout, title: t('plans.noDocumentation') }}
      />
    </View>
  );
}
