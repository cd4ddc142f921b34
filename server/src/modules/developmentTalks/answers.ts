import { hasBeenHeld, type TalkAnswer } from '@kvist/contract/developmentTalks';

import { lockDevelopmentTalk } from './queries';
import type { RequestContext } from '../../context';
import { runInTransaction } from '../../db/query';
import { ConflictError, NotFoundError } from '../../http/errors';
import { recordAuditEvent } from '../audit/events';

interface AnswerInput {
  talkId: string;
  questionId: string;
  text: string;
}

/** Stores the principal's own answer to one question. */
export function saveTalkAnswer(
  context: RequestContext,
  { talkId, questionId, text }: AnswerInput
): Promise<TalkAnswer> {
  return runInTransaction(context, async transaction => {
    const { db, clock, principal } = transaction;
    const talk = await lockDevelopmentTalk(transaction, talkId);
    if (!talk.questions.some(question => question.id === questionId)) {
      throw new NotFoundError('questionId', questionId);
    }

    const key = { talkId, questionId, authorId: principal.userId };
    const authorKind = principal.role === 'student' ? 'student' : 'guardian';
    const answer: TalkAnswer = { by: authorKind, questionId, text, userId: principal.userId };
    if (hasBeenHeld(talk)) {
      // A retry after a lost response succeeds even if the talk was held in between.
      const isRetry = await db('developmentTalkAnswers').where(key).where({ text }).first('id');
      if (isRetry) return answer;
      throw new ConflictError('answers_locked', `id (${talkId}) has status ${talk.status}`);
    }

    if (text.trim() === '') {
      await db('developmentTalkAnswers').where(key).delete();
    } else {
      await db('developmentTalkAnswers')
        .insert({ ...key, authorKind, text, updatedAt: clock.getCurrentTime() })
        .onConflict(['talkId', 'questionId', 'authorId'])
        .merge(['text', 'updatedAt']);
    }
    await recordAuditEvent(transaction, 'developmentTalk.answer', talkId);
    return answer;
  });
}
