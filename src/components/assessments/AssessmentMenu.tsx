import type { Assessment } from '@kvist/contract/assessments';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAssessmentMutation } from '../../hooks/assessments';
import { useFeedback } from '../../hooks/feedback';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { MenuButton } from '../ui/MenuButton';

export function AssessmentMenu({
  assessment: { id, submissionId },
}: {
  assessment: Assessment;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { confirm } = useFeedback();
  const openScreen = useOpenScreen();
  const deleteMutation = useDeleteAssessmentMutation();
  if (!isStaff) return null;

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('assessments.deleteQuestion'),
      message: t('assessments.deleteWarning'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <MenuButton
      title={t('assessments.title')}
      actions={[
        {
          label: t('assessments.correct'),
          icon: Pencil,
          onPress: () => openScreen('AssessmentCorrection', { recordId: id }),
        },
        submissionId === null && {
          label: t('common.delete'),
          icon: Trash,
          tone: 'danger',
          onPress: confirmDelete,
        },
      ]}
    />
  );
}
