import type { PlanReflectionForm } from '@kvist/contract/planReflections';
import type { Plan } from '@kvist/contract/plans';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListFooter } from './ListFooter';
import { ReflectionCard } from './ReflectionCard';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { useOpenScreen } from '../../hooks/navigation';
import { useReflectionsQuery } from '../../hooks/planItems';
import { usePendingRecords } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

export function ReflectionSection({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { id: planId, groupId, endDate } = plan;
  const query = useReflectionsQuery(planId);
  const records = usePendingRecords<PlanReflectionForm>('planReflection').filter(
    ({ draft }) => draft.values.planId === planId
  );
  const { items = [], pending } = mergePendingRecords(query.data, records);
  const evaluation = [...pending.map(({ draft }) => draft.values), ...items]
    .filter(({ kind }) => kind === 'evaluation')
    .map(({ text }) => text)
    .reverse()
    .join('\n');

  return (
    <>
      <Card className="mt-2">
        <ListRow
          title={t('planReflections.title')}
          subtitle={t('plans.staffOnly')}
          leading={<IconTile icon={Lock} tone="accent" />}
        />
        <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
          {(['reflection', 'evaluation'] as const).map(kind => (
            <Button
              key={kind}
              variant="outline"
              size="small"
              label={t(`planReflections.write.${kind}`)}
              onPress={() => openScreen('PlanReflectionEditor', { planId, kind })}
              className="grow"
            />
          ))}
        </View>
      </Card>
      {evaluation !== '' && (
        <Button
          icon={ArrowRight}
          label={t('plans.startNext')}
          onPress={() =>
            openScreen('PlanEditor', { previousPlan: { groupId, endDate, evaluation } })
          }
        />
      )}
      <PendingRecordList records={pending} />
      {items.map(reflection => (
        <ReflectionCard
          key={reflection.id}
          reflection={reflection}
          onPress={() =>
            openScreen('PlanReflectionEditor', {
              recordId: reflection.id,
              planId,
              kind: reflection.kind,
            })
          }
        />
      ))}
      <ListFooter query={query} />
    </>
  );
}
