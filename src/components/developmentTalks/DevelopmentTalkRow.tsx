import {
  hasBeenHeld,
  type DevelopmentTalkListItem,
  type TalkStatus,
} from '@kvist/contract/developmentTalks';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/format';
import { useScope } from '../../hooks/scope';
import type { Tone } from '../../theme/tokens';
import { getNoTimeKey, countOwnAnswers, getDisplayedStatus } from '../../utils/developmentTalks';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Tag } from '../ui/Tag';

const STATUS_TONES: Record<TalkStatus, Tone> = {
  preparing: 'warning',
  scheduled: 'accent',
  held: 'success',
  closed: 'muted',
};

function AnswerTags({ talk }: { talk: DevelopmentTalkListItem }): ReactElement {
  const { t } = useTranslation();
  const { role, isStaff, school } = useScope();
  const { answerCounts, questionCount } = talk;
  if (!isStaff) {
    const answerCount = countOwnAnswers(talk, role);
    return <Tag label={t('talks.answerProgress', { answerCount, questionCount })} />;
  }
  return (
    <>
      {school.kind === 'school' && (
        <Tag
          label={t('talks.studentProgress', { answerCount: answerCounts.student, questionCount })}
        />
      )}
      <Tag
        label={t('talks.guardianProgress', { answerCount: answerCounts.guardian, questionCount })}
      />
    </>
  );
}

interface DevelopmentTalkRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress'> {
  talk: DevelopmentTalkListItem;
}

export function DevelopmentTalkRow({ talk, ...rowProps }: DevelopmentTalkRowProps): ReactElement {
  const { t } = useTranslation();
  const { role, isStaff } = useScope();
  const { formatDayAndTime } = useFormatters();
  const status = getDisplayedStatus(talk);
  const time = talk.scheduledAt ?? talk.heldAt;
  return (
    <Card isSelected={rowProps.isSelected}>
      <ListRow
        {...rowProps}
        title={isStaff ? talk.studentName : t('talks.talk')}
        subtitle={time ? formatDayAndTime(time) : t(getNoTimeKey(role))}
        leading={
          <View className="self-start">
            {isStaff ? (
              <Avatar name={talk.studentName} />
            ) : (
              <IconTile icon={CalendarHeart} tone="accent" />
            )}
          </View>
        }
      >
        <View className="flex-row flex-wrap gap-1.5 pt-2">
          <Tag tone={STATUS_TONES[status]} label={t(`talks.statuses.${status}`)} />
          {!hasBeenHeld(talk) && talk.questionCount > 0 && <AnswerTags talk={talk} />}
        </View>
      </ListRow>
    </Card>
  );
}
