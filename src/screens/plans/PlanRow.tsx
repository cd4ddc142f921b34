import type { Plan } from '@kvist/contract/plans';
import { toSchoolDate } from '@kvist/contract/time';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestoreButton } from '../../components/groupMaterial/RestoreButton';
import { Photo } from '../../components/media/Photo';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { isImage } from '../../utils/attachments';
import { getPlanPhase } from '../../utils/plans';

const STATE_TONES = {
  queued: 'warning',
  draft: 'muted',
  published: 'success',
  unevaluated: 'warning',
  evaluated: 'accent',
} as const;

function getPlanState(plan: Plan): keyof typeof STATE_TONES {
  if (plan.status === 'draft') return 'draft';
  if (plan.isEvaluated) return 'evaluated';
  return getPlanPhase(plan) === 'ended' ? 'unevaluated' : 'published';
}

interface PlanRowProps {
  plan: Plan;
  isSelected: boolean;
  hasQueuedEdit: boolean;
}

export function PlanRow({ plan, isSelected, hasQueuedEdit }: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { formatPattern } = useFormatters();
  const selectId = useSelectId();
  const { id, startDate, endDate, deletedAt } = plan;
  const photo = plan.media.find(isImage);
  const state = hasQueuedEdit ? 'queued' : getPlanState(plan);
  const endsThisYear = toSchoolDate(new Date()).startsWith(endDate.slice(0, 4));
  const endLabel = formatPattern(endDate, endsThisYear ? 'd MMM' : 'd MMM yyyy');

  return (
    <Card isSelected={isSelected}>
      <ListRow
        title={plan.title}
        subtitle={`${formatPattern(startDate, 'd MMM')} – ${endLabel}`}
        isSelected={isSelected}
        onPress={deletedAt ? undefined : () => selectId(id)}
        trailing={deletedAt && <RestoreButton kind="plans" recordId={id} />}
        leading={
          photo ? (
            <Photo photo={photo} className="h-[76px] w-[76px] rounded-[10px]" />
          ) : (
            <View className="h-[76px] w-[76px] items-center justify-center rounded-[10px] bg-accent-tint">
              <Icon icon={ClipboardList} color="accent" size={30} />
            </View>
          )
        }
      >
        {isStaff && (
          <View className="flex-row pt-1.5">
            <Tag label={t(`plans.states.${state}`)} tone={STATE_TONES[state]} />
          </View>
        )}
      </ListRow>
    </Card>
  );
}
