import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentationTile } from './DocumentationTile';
import { RecordSplitView } from '../../components/layout/RecordSplitView';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryList } from '../../components/ui/QueryList';
import { useSelectRecord } from '../../hooks/navigation';
import { usePlanDocumentationQuery } from '../../hooks/plans';
import type { ScreenProps } from '../../types/navigation';

export function PlanDocumentationScreen({
  route: { params },
}: ScreenProps<'PlanDocumentation'>): ReactElement {
  const { t } = useTranslation();
  const selectRecord = useSelectRecord();
  const query = usePlanDocumentationQuery(params.planId);
  return (
    <RecordSplitView
      placeholder={{
        icon: Sprout,
        title: t('blog.selectPost'),
        message: t('blog.selectPostMessage'),
      }}
    >
      <ScreenHeader title={t('plans.documentation')} subtitle={params.planTitle} />
      <QueryList
        query={query}
        items={query.data}
        columnCount={2}
        skeletonShape="photoCards"
        renderItem={record => (
          <DocumentationTile
            record={record}
            isSelected={record.id === params.selectedId}
            onPress={() => selectRecord(record.type, record.id)}
          />
        )}
        emptyState={{ icon: Sprout, title: t('plans.noDocumentation') }}
      />
    </RecordSplitView>
  );
}
