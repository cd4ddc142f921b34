import { orderBy } from 'es-toolkit/array';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DraftRow } from '../../components/sync/DraftRow';
import { PendingRecordCard } from '../../components/sync/PendingRecordCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Section } from '../../components/ui/Section';
import { useDraftActions } from '../../hooks/draftActions';
import { useFormatters } from '../../hooks/format';
import { useAllPendingRecords, useDrafts } from '../../hooks/syncQueue';
import type { Draft } from '../../types/sync';

function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { openEditor, discard } = useDraftActions(draft);
  return (
    <Card>
      <DraftRow
        draft={draft}
        status={`${t(`draftKinds.${draft.kind}`)} · ${formatDayAndTime(draft.updatedAt)}`}
      />
      <View className="flex-row gap-2 px-3.5 pb-3.5">
        <Button
          variant="outline"
          size="small"
          label={t('common.edit')}
          onPress={openEditor}
          className="flex-1"
        />
        <Button variant="danger" size="small" label={t('drafts.discard')} onPress={discard} />
      </View>
    </Card>
  );
}

export function DraftsScreen(): ReactElement {
  const { t } = useTranslation();
  const drafts = orderBy(useDrafts(), ['updatedAt'], ['desc']);
  const pendingRecords = useAllPendingRecords();

  return (
    <>
      <ScreenHeader title={t('drafts.title')} subtitle={t('drafts.onThisDevice')} />
      <ScrollContent>
        {pendingRecords.length > 0 && (
          <Section title={t('drafts.queuedSection')}>
            {pendingRecords.map(record => (
              <PendingRecordCard key={record.id} record={record} />
            ))}
          </Section>
        )}
        {drafts.length > 0 && (
          <Section title={t('drafts.startedSection')}>
            {drafts.map(draft => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
          </Section>
        )}
        {drafts.length + pendingRecords.length === 0 && (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('drafts.empty')}
            message={t('drafts.emptyMessage')}
          />
        )}
      </ScrollContent>
    </>
  );
}
