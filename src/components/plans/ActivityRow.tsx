import type { PlanActivity, PlanActivityForm } from '@kvist/contract/planActivities';
import { compact } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useOpenScreen } from '../../hooks/navigation';
import { useDocumentPlan } from '../../hooks/planDocumentation';
import { useToggleActivity } from '../../hooks/queuedActivities';
import { usePendingRecords } from '../../hooks/syncQueue';
import { getFirstName } from '../../utils/names';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

interface ActivityRowProps {
  activity: PlanActivity;
  /** Precedes the responsible colleague: the date or the plan, whichever the list does not show. */
  detail: string;
}

export function ActivityRow({ activity, detail }: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const documentPlan = useDocumentPlan();
  const openScreen = useOpenScreen();
  const toggleActivity = useToggleActivity();
  const { id, planId, groupId, responsibleName } = activity;
  const queuedEdit = usePendingRecords<PlanActivityForm>('planActivity').find(
    record => record.id === id
  );
  const { title, isDone } = queuedEdit?.draft.values ?? activity;
  const status = queuedEdit
    ? t('plans.states.queued')
    : responsibleName && getFirstName(responsibleName);

  return (
    <View className="flex-row items-center pl-1.5 pr-3">
      <Pressable
        role="checkbox"
        aria-label={t('planActivities.markDone', { title })}
        aria-checked={isDone}
        onPress={() => toggleActivity(activity)}
        className="z-10 -mr-2.5 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'success' : 'muted'} size={24} />
      </Pressable>
      <View className="flex-1">
        <ListRow
          title={title}
          subtitle={compact([detail, status]).join(' · ')}
          trailing={null}
          onPress={() => openScreen('PlanActivityEditor', { recordId: id, planId, groupId })}
        />
      </View>
      <IconButton
        icon={Camera}
        variant="tinted"
        label={t('planActivities.document', { title })}
        onPress={() => documentPlan(groupId, { title, planId, goalIds: activity.planGoalIds })}
      />
    </View>
  );
}
