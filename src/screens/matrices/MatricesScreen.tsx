import { compact } from 'es-toolkit/array';
import Plus from 'lucide-react-native/icons/plus';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MatrixDetail } from './MatrixDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { Card } from '../../components/ui/Card';
import { CreateButton } from '../../components/ui/CreateButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useMatricesQuery } from '../../hooks/matrices';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { usePendingRecords } from '../../hooks/syncQueue';
import { getSubjectStyle } from '../../theme/subjects';
import type { ScreenProps } from '../../types/navigation';
import { mergePendingRecords } from '../../utils/pendingRecords';

export function MatricesScreen({ route }: ScreenProps<'Matrices'>): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const selectId = useSelectId();
  const query = useMatricesQuery();
  const { items, pending } = mergePendingRecords(query.data, usePendingRecords('matrix'));
  const selectedId = route.params?.selectedId;
  const openEditor = (): void => openScreen('MatrixEditor');
  const emptyState = {
    icon: Table,
    title: t('matrices.empty'),
    message: t('matrices.emptyMessage'),
    action: { label: t('matrices.create'), icon: Plus, onPress: openEditor },
  };

  return (
    <SplitView
      detail={
        selectedId && (
          <MatrixDetail
            key={selectedId}
            matrixId={selectedId}
            initialView={route.params?.initialView}
          />
        )
      }
      placeholder={{
        icon: Table,
        title: t('matrices.select'),
        message: t('matrices.selectMessage'),
      }}
    >
      <ScreenHeader title={t('matrices.title')} />
      <QueryList
        query={query}
        items={items}
        header={<PendingRecordList records={pending} />}
        emptyState={pending.length === 0 ? emptyState : undefined}
        renderItem={({ id, title, subject, criteria }) => (
          <Card isSelected={id === selectedId}>
            <ListRow
              title={title || subject}
              subtitle={compact([
                title && subject,
                t('matrices.criterionCount', { count: criteria.length }),
              ]).join(' · ')}
              leading={<IconTile {...getSubjectStyle(subject)} />}
              isSelected={id === selectedId}
              onPress={() => selectId(id)}
            />
          </Card>
        )}
      />
      <CreateButton label={t('matrices.new')} onPress={openEditor} />
    </SplitView>
  );
}
