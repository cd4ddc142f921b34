import {
  hasBeenHeld,
  MAX_TALK_ANSWER_LENGTH,
  type DevelopmentTalk,
  type TalkQuestion,
} from '@kvist/contract/developmentTalks';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerText } from './AnswerText';
import { useAnswerDraft } from './useAnswerDraft';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { TextField } from '../../components/ui/TextField';
import { useIsOnline } from '../../hooks/network';
import { translateErrorCode } from '../../i18n/translateErrorCode';

interface OwnAnswerProps {
  talk: DevelopmentTalk;
  question: TalkQuestion;
  /** The answer that the server has; empty when there is none. */
  savedText: string;
}

function AnswerField({ talk, question, savedText }: OwnAnswerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { localText, queueItem, saveText } = useAnswerDraft(talk.id, question.id);
  const [typedText, setTypedText] = useState<string>();
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const text = typedText ?? localText ?? savedText;

  function changeText(newText: string): void {
    setTypedText(newText);
    setHasStorageFailed(false);
    saveText(newText).catch(() => setHasStorageFailed(true));
  }

  function getErrorMessage(): string | undefined {
    if (hasStorageFailed) return t('drafts.saveStatus.failed');
    if (text.length > MAX_TALK_ANSWER_LENGTH)
      return t('validation.tooLong', { maximum: MAX_TALK_ANSWER_LENGTH });
    return queueItem?.state === 'rejected'
      ? translateErrorCode(t, queueItem.errorCode ?? 'unknown')
      : undefined;
  }

  function getSaveStatus(): string | undefined {
    if (!queueItem || queueItem.state === 'acknowledged')
      return text ? t('talks.answerStatus.saved') : undefined;
    return t(
      isOnline && !queueItem.errorCode ? 'talks.answerStatus.saving' : 'drafts.queuedOfflineToast'
    );
  }

  return (
    <TextField
      label={t('talks.ownAnswer')}
      aria-label={`${t('talks.ownAnswer')}: ${question.text}`}
      multiline
      value={text}
      onChangeText={changeText}
      hint={getSaveStatus()}
      errorMessage={getErrorMessage()}
    />
  );
}

function LockedAnswer({ talk, question, savedText }: OwnAnswerProps): ReactElement {
  const { t } = useTranslation();
  const { localText = '' } = useAnswerDraft(talk.id, question.id);
  return (
    <>
      {savedText !== '' && <AnswerText author={t('talks.ownAnswer')} text={savedText} />}
      {localText !== '' && localText !== savedText && (
        <Notice icon={CircleAlert} message={t('talks.unsentAnswer')}>
          <AppText selectable className="flex-1">
            {localText}
          </AppText>
        </Notice>
      )}
    </>
  );
}

/** The signed-in guardian's or student's answer: saved as they type, and locked at `held`. */
export function OwnAnswer(props: OwnAnswerProps): ReactElement {
  return hasBeenHeld(props.talk) ? <LockedAnswer {...props} /> : <AnswerField {...props} />;
}
