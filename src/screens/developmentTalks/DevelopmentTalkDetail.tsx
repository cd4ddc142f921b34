import { hasBeenHeld, type DevelopmentTalk } from '@kvist/contract/developmentTalks';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TalkLogEntrySection } from './TalkLogEntrySection';
import { TalkMenu } from './TalkMenu';
import { TalkPrintButton } from './TalkPrintButton';
import { TalkQuestionSection } from './TalkQuestionSection';
import { TalkStatusCard } from './TalkStatusCard';
import { TalkSummarySection } from './TalkSummarySection';
import { TalkTimeSection } from './TalkTimeSection';
import { StudentProgress } from '../../components/assessments/StudentProgress';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextListCard } from '../../components/ui/TextListCard';
import { useDevelopmentTalkQuery } from '../../hooks/developmentTalks';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';

interface PresentationProps {
  /** Staff are showing the screen to the family. */
  isPresenting: boolean;
  onPresentingChange: (isPresenting: boolean) => void;
}

function TalkContent({
  talk,
  isPresenting,
  onPresentingChange,
}: PresentationProps & { talk: DevelopmentTalk }): ReactElement {
  const { t } = useTranslation();
  const { school, isStaff } = useScope();
  useEffect(() => () => onPresentingChange(false), [onPresentingChange]);
  const isHeld = hasBeenHeld(talk);
  const answers = talk.answers.filter(answer => !isPresenting || answer.by === 'student');
  return (
    <>
      <TalkStatusCard talk={talk} />
      {isStaff && (
        <RowGroup>
          <SwitchRow
            label={t('talks.present')}
            description={t('talks.presentHint')}
            icon={Eye}
            value={isPresenting}
            onChange={onPresentingChange}
          />
        </RowGroup>
      )}
      {!isPresenting && <TalkTimeSection talk={talk} />}
      {isHeld && <TalkSummarySection talk={talk} />}
      <TextListCard
        title={t('talks.previousGoals')}
        icon={Flag}
        tone="secondary"
        texts={talk.previousGoals}
      />
      <TalkQuestionSection talk={{ ...talk, answers }} />
      <TalkLogEntrySection talk={talk} isPresenting={isPresenting} />
      {isStaff && !isHeld && <TalkSummarySection talk={talk} />}
      {school.kind === 'school' && (
        <Section title={t('talks.progress')}>
          <StudentProgress studentId={talk.studentId} />
        </Section>
      )}
    </>
  );
}

export function DevelopmentTalkDetail({
  talkId,
  ...presentation
}: PresentationProps & { talkId: string }): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const { cache } = useUserRuntime();
  const query = useDevelopmentTalkQuery(talkId);
  const talk = query.data;
  return (
    <>
      <DetailHeader
        title={talk?.studentName ?? t('talks.talk')}
        subtitle={
          talk?.teacherName ? t('talks.withTeacher', { name: talk.teacherName }) : undefined
        }
      >
        {talk && <TalkPrintButton talkId={talkId} />}
        {talk && isStaff && !hasBeenHeld(talk) && <TalkMenu talk={talk} />}
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {talk ? <TalkContent {...presentation} talk={talk} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </>
  );
}
