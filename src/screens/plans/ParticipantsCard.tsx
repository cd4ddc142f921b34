import type { PlanOverview } from '@kvist/contract/planReports';
import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

const MAX_AVATAR_COUNT = 5;

export function ParticipantsCard({
  groupChildren,
}: {
  groupChildren: NonNullable<PlanOverview['children']>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatList } = useFormatters();
  if (groupChildren.length === 0) return null;

  const [participants, others] = partition(groupChildren, child => child.hasParticipated);
  const overflowCount = participants.length - MAX_AVATAR_COUNT;

  function getSummary(): string {
    if (participants.length === 0) return t('plans.noParticipants');
    if (others.length === 0) return t('plans.allParticipated');
    return t('plans.someParticipated', {
      participantCount: participants.length,
      childCount: groupChildren.length,
      names: formatList(others.map(child => getFirstName(child.displayName))),
    });
  }

  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="heading">
        {t(`plans.participants.${school.kind}`)}
      </AppText>
      {participants.length > 0 && (
        <View aria-hidden className="flex-row flex-wrap items-center gap-1">
          {participants.slice(0, MAX_AVATAR_COUNT).map(child => (
            <Avatar key={child.id} name={child.displayName} size="small" />
          ))}
          {overflowCount > 0 && <Tag label={`+${overflowCount}`} />}
        </View>
      )}
      <AppText variant="small" color="muted">
        {getSummary()} {t('plans.staffOnly')}
      </AppText>
    </Card>
  );
}
