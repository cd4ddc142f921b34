import {
  hasBeenHeld,
  type DevelopmentTalk,
  type TalkQuestion,
} from '@kvist/contract/developmentTalks';
import { compact, partition } from 'es-toolkit/array';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerText } from './AnswerText';
import { OwnAnswer } from './OwnAnswer';
import { ExclusiveEditor } from '../../components/sync/ExclusiveEditor';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

interface QuestionCardProps {
  talk: DevelopmentTalk;
  question: TalkQuestion;
}

function QuestionCard({ talk, question }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { user, isStaff } = useScope();
  const answers = talk.answers.filter(answer => answer.questionId === question.id);
  const [[ownAnswer], otherAnswers] = partition(
    answers,
    answer => !isStaff && answer.userId === user.id
  );
  return (
    <Card className="gap-2.5 p-3.5">
      <AppText variant="strong">{question.text}</AppText>
      {otherAnswers.map(({ by, userName, text }, index) => (
        <AnswerText
          key={index}
          author={compact([userName, t(by === 'student' ? 'roles.student' : 'roles.parent')]).join(
            ' · '
          )}
          text={text}
        />
      ))}
      {answers.length === 0 && (isStaff || hasBeenHeld(talk)) && (
        <AppText variant="small" color="muted">
          {t('talks.noAnswer')}
        </AppText>
      )}
      {!isStaff && (
        <ExclusiveEditor draftKey={`${talk.id} ${question.id}`}>
          <OwnAnswer talk={talk} question={question} savedText={ownAnswer?.text ?? ''} />
        </ExclusiveEditor>
      )}
    </Card>
  );
}

/** Tells a guardian or student who reads their answers, or that they are locked. */
function AnswerNotice({ talk }: { talk: DevelopmentTalk }): ReactElement {
  const { t } = useTranslation();
  const { role, school } = useScope();
  if (hasBeenHeld(talk))
    return <Notice tone="primary" icon={Lock} message={t('talks.answersLocked')} />;
  const name = getFirstName(talk.studentName);
  return (
    <AppText variant="small" color="muted">
      {t(`talks.answerHints.${role === 'student' ? role : school.kind}`, { name })}
    </AppText>
  );
}

export function TalkQuestionSection({ talk }: { talk: DevelopmentTalk }): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  if (talk.questions.length === 0) return null;
  return (
    <Section title={t('talks.questions')}>
      {!isStaff && <AnswerNotice talk={talk} />}
      {talk.questions.map(question => (
        <QuestionCard key={question.id} talk={talk} question={question} />
      ))}
    </Section>
  );
}
