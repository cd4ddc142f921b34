import type { Matrix } from '@kvist/contract/matrices';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassOverview } from './ClassOverview';
import { MatrixView } from '../../components/assessments/MatrixView';
import { DetailFallback } from '../../components/layout/DetailFallback';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MenuButton } from '../../components/ui/MenuButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFeedback } from '../../hooks/feedback';
import { useDeleteMatrixMutation, useMatrixQuery } from '../../hooks/matrices';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import type { MatrixDetailView } from '../../types/screenParams/assessments';

function MatrixMenu({ matrix: { id, title, subject, canEdit } }: { matrix: Matrix }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const openScreen = useOpenScreen();
  const selectId = useSelectId();
  const deleteMutation = useDeleteMatrixMutation();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('matrices.deleteQuestion'),
      message: t('matrices.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id, { onSuccess: () => selectId(undefined) });
  }

  return (
    <MenuButton
      title={title || subject}
      variant="surface"
      actions={[
        canEdit && {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => openScreen('MatrixEditor', { recordId: id }),
        },
        {
          label: t('matrices.copy'),
          icon: Copy,
          tone: 'accent',
          onPress: () => openScreen('MatrixEditor', { copyFromId: id }),
        },
        canEdit && {
          label: t('common.delete'),
          icon: Trash,
          tone: 'danger',
          onPress: confirmDelete,
        },
      ]}
    />
  );
}

export function MatrixDetail({
  matrixId,
  initialView = 'matrix',
}: {
  matrixId: string;
  initialView?: MatrixDetailView;
}): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { group } = useScope();
  const [view, setView] = useState(initialView);
  const query = useMatrixQuery(matrixId);
  const matrix = query.data;
  if (!matrix) return <DetailFallback title={t('matrices.matrix')} query={query} />;

  return (
    <>
      <DetailHeader
        title={matrix.title || matrix.subject}
        subtitle={matrix.title && matrix.subject}
      >
        <MatrixMenu matrix={matrix} />
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {group && (
          <SegmentedControl
            value={view}
            onChange={setView}
            options={[
              { value: 'matrix', label: t('matrices.matrix') },
              { value: 'class', label: t('matrices.classOverview', { name: group.name }) },
            ]}
          />
        )}
        {group && view === 'class' ? (
          <ClassOverview matrix={matrix} groupId={group.id} />
        ) : (
          <MatrixView criteria={matrix.criteria} />
        )}
      </ScrollContent>
    </>
  );
}
