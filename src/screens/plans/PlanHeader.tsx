import { matrixSchema } from '@kvist/contract/matrices';
import { planSchema, type Plan } from '@kvist/contract/plans';
import { getIsoWeek } from '@kvist/contract/weeks';
import { compact, uniq } from 'es-toolkit/array';
import { lowerFirst } from 'es-toolkit/string';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlanDocuments } from './usePlanDocuments';
import { GroupMaterialMenu } from '../../components/groupMaterial/GroupMaterialMenu';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { IconButton } from '../../components/ui/IconButton';
import { PrintButton } from '../../components/ui/PrintButton';
import { useSendRequest } from '../../hooks/api';
import { useFormatters } from '../../hooks/format';
import { useIsTablet } from '../../hooks/layout';
import { MATRICES_PATH } from '../../hooks/matrices';
import { useOpenScreen } from '../../hooks/navigation';
import { PLANS_PATH } from '../../hooks/plans';
import { getFirstName } from '../../utils/names';
import type { PrintDocument } from '../../utils/print/printDocument';

export function PlanHeader({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { createPlanDocument } = usePlanDocuments();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const sendRequest = useSendRequest();
  const { id, title, editedAt, editorName, canEdit } = plan;
  const weeks = uniq([plan.startDate, plan.endDate].map(date => getIsoWeek(date).week)).join('–');
  const editLabel =
    editedAt &&
    editorName &&
    t('plans.editedBy', { name: getFirstName(editorName), day: lowerFirst(formatDay(editedAt)) });

  async function loadDocument(): Promise<PrintDocument> {
    const exported = await sendRequest({ path: `${PLANS_PATH}/${id}/export`, schema: planSchema });
    const matrix = exported.matrixId
      ? await sendRequest({ path: `${MATRICES_PATH}/${exported.matrixId}`, schema: matrixSchema })
      : undefined;
    return createPlanDocument(exported, matrix);
  }

  return (
    <DetailHeader
      title={title}
      subtitle={compact([t('plans.weeks', { weeks }), plan.groupName, editLabel]).join(' · ')}
    >
      <PrintButton loadDocument={loadDocument} />
      {canEdit && (
        <GroupMaterialMenu
          kind="plans"
          recordId={id}
          title={title}
          extraActions={[
            {
              label: t('plans.copy'),
              description: t('plans.copyHint'),
              icon: Copy,
              onPress: () => openScreen('PlanEditor', { copyFromId: id }),
            },
          ]}
        />
      )}
      {canEdit && isTablet && (
        <IconButton
          icon={Pencil}
          variant="primary"
          label={t('plans.edit')}
          onPress={() => openScreen('PlanEditor', { recordId: id })}
        />
      )}
    </DetailHeader>
  );
}
