import { hasBeenHeld, type DevelopmentTalkListItem } from '@kvist/contract/developmentTalks';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DevelopmentTalkDetail } from './DevelopmentTalkDetail';
import { DevelopmentTalkRow } from '../../components/developmentTalks/DevelopmentTalkRow';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { Card } from '../../components/ui/Card';
import { CreateButton } from '../../components/ui/CreateButton';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Section } from '../../components/ui/Section';
import { useDevelopmentTalksQuery } from '../../hooks/developmentTalks';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useStaffChildren } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import type { ScreenParams, ScreenProps } from '../../types/navigation';
import { sortTalks } from '../../utils/developmentTalks';

function TalkListPane({
  selectedId,
  studentId,
}: NonNullable<ScreenParams['DevelopmentTalks']>): ReactElement {
  const { t } = useTranslation();
  const { group, child } = useScope();
  const openScreen = useOpenScreen();
  const selectId = useSelectId();
  const query = useDevelopmentTalksQuery(studentId);
  const pending = usePendingRecords('developmentTalk');
  const student = useStaffChildren().find(({ id }) => id === studentId) ?? child;
  const talks = query.data && sortTalks(query.data);
  const openEditor = (): void => openScreen('DevelopmentTalkEditor', { studentId });
  const emptyState: EmptyStateProps = {
    icon: CalendarHeart,
    tone: 'accent',
    title: t('talks.empty'),
    message: t(group ? 'talks.emptyForStaff' : 'talks.emptyForReader'),
    action: group && { label: t('talks.create'), icon: Plus, onPress: openEditor },
  };

  function renderTalk(talk: DevelopmentTalkListItem, index: number): ReactElement {
    const row = (
      <DevelopmentTalkRow
        talk={talk}
        isSelected={talk.id === selectedId}
        onPress={() => selectId(talk.id)}
      />
    );
    const previous = talks?.[index - 1];
    if (previous && hasBeenHeld(previous) === hasBeenHeld(talk)) return row;
    return <Section title={t(hasBeenHeld(talk) ? 'talks.past' : 'talks.upcoming')}>{row}</Section>;
  }

  const header = group && (
    <>
      <Card className="mb-3">
        <ListRow
          title={t('timeSlots.title')}
          subtitle={t('timeSlots.hint')}
          leading={<IconTile icon={CalendarClock} tone="secondary" />}
          onPress={() => openScreen('TimeSlots')}
        />
      </Card>
      <PendingRecordList records={pending} />
    </>
  );

  return (
    <>
      <ScreenHeader title={t('talks.title')} subtitle={student?.displayName ?? group?.name} />
      <QueryList
        query={query}
        items={talks}
        renderItem={renderTalk}
        header={header}
        emptyState={pending.length === 0 ? emptyState : undefined}
      />
      {group && <CreateButton label={t('talks.new')} onPress={openEditor} />}
    </>
  );
}

export function DevelopmentTalksScreen({ route }: ScreenProps<'DevelopmentTalks'>): ReactElement {
  const { t } = useTranslation();
  const selectedId = route.params?.selectedId;
  const [isPresenting, setIsPresenting] = useState(false);
  return (
    <SplitView
      detail={
        selectedId && (
          <DevelopmentTalkDetail
            key={selectedId}
            talkId={selectedId}
            isPresenting={isPresenting}
            onPresentingChange={setIsPresenting}
          />
        )
      }
      // The list names other families.
      isDetailExpanded={isPresenting}
      placeholder={{
        icon: CalendarHeart,
        tone: 'accent',
        title: t('talks.select'),
        message: t('talks.selectMessage'),
      }}
    >
      <TalkListPane {...route.params} />
    </SplitView>
  );
}
