import { termReportSchema, type ReportedPlan } from '@kvist/contract/planReports';
import { clsx } from 'clsx';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TermPeriodFields } from './TermPeriodFields';
import { usePlanDocuments } from './usePlanDocuments';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PhotoTile } from '../../components/media/PhotoTile';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { PrintButton } from '../../components/ui/PrintButton';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useApiQuery, useSendRequest } from '../../hooks/api';
import { useIsTablet } from '../../hooks/layout';
import type { ScreenProps } from '../../types/navigation';
import { toggleItem } from '../../utils/arrays';
import type { PrintDocument } from '../../utils/print/printDocument';
import { getCurrentTerm } from '../../utils/terms';

export function TermReportScreen({ route }: ScreenProps<'TermReport'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, groupName } = route.params;
  const { createTermReportDocument } = usePlanDocuments();
  const isTablet = useIsTablet();
  const sendRequest = useSendRequest();
  const [period, setPeriod] = useState(() => getCurrentTerm());
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const request = {
    path: '/term-report',
    params: { groupId, ...period },
    schema: termReportSchema,
  };
  const query = useApiQuery({ ...request, isCached: false });

  async function loadDocument(): Promise<PrintDocument> {
    return createTermReportDocument(await sendRequest(request), { groupName, period, photoIds });
  }

  function renderPlan({
    id,
    title,
    photos,
    documentationCount,
    isEvaluated,
  }: ReportedPlan): ReactElement {
    const details = [
      t('termReport.entryCount', { count: documentationCount }),
      t(isEvaluated ? 'plans.states.evaluated' : 'termReport.notEvaluated'),
    ];
    return (
      <Card key={id}>
        <ListRow title={title} subtitle={details.join(' · ')} />
        <View className="flex-row flex-wrap px-2.5">
          {photos.map((photo, index) => (
            <View key={photo.id} className={clsx('px-1 pb-3', isTablet ? 'w-1/6' : 'w-1/3')}>
              <PhotoTile
                photo={photo}
                index={index}
                isSelected={photoIds.includes(photo.id)}
                onPress={() => setPhotoIds(toggleItem(photoIds, photo.id))}
              />
            </View>
          ))}
        </View>
      </Card>
    );
  }

  return (
    <>
      <ScreenHeader title={t('termReport.title')} subtitle={groupName}>
        <PrintButton loadDocument={loadDocument} />
      </ScreenHeader>
      <ScrollContent>
        <TermPeriodFields period={period} onChange={setPeriod} />
        <Notice
          tone="primary"
          icon={FileText}
          message={t(query.data?.plans.length === 0 ? 'termReport.noPlans' : 'termReport.notice')}
        />
        {query.data ? query.data.plans.map(renderPlan) : <QueryFallback query={query} />}
      </ScrollContent>
    </>
  );
}
