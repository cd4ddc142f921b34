import {
  developmentTalkExportSchema,
  type DevelopmentTalk,
} from '@kvist/contract/developmentTalks';
import { html, type Html } from '@kvist/contract/html';
import type { LogEntry } from '@kvist/contract/learningLog';
import { createRichText } from '@kvist/contract/richText';
import { renderRichTextHtml } from '@kvist/contract/richTextHtml';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrintButton } from '../../components/ui/PrintButton';
import { useSendRequest } from '../../hooks/api';
import { TALKS_PATH } from '../../hooks/developmentTalks';
import { useFormatters } from '../../hooks/format';
import { useScope } from '../../hooks/scope';
import type { PrintDocument, RenderPhotos } from '../../utils/print/printDocument';
import { renderTextListHtml } from '../../utils/print/textListHtml';

function renderParagraphs(text: string): Html {
  return renderRichTextHtml(createRichText(text));
}

function renderQuestions({ questions, answers }: DevelopmentTalk): Html[] {
  return questions.map(question => {
    const answerBlocks = answers
      .filter(answer => answer.questionId === question.id)
      .map(
        ({ userName, text }) =>
          html`<div class="muted">${userName}</div>
            ${renderParagraphs(text)}`
      );
    return html`<div class="section">
      <h3>${question.text}</h3>
      ${answerBlocks}
    </div>`;
  });
}

export function TalkPrintButton({ talkId }: { talkId: string }): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatPattern } = useFormatters();
  const sendRequest = useSendRequest();

  function renderLogEntry(entry: LogEntry, renderPhotos: RenderPhotos): Html {
    return html`<div class="section">
      <h3>${entry.title}</h3>
      <p class="muted">${formatPattern(entry.occurredOn, 'd MMMM yyyy')}</p>
      <div>${renderRichTextHtml(entry.body)}</div>
      <p>${entry.perChildNote}</p>
      ${entry.childQuote && html`<blockquote>${entry.childQuote}</blockquote>`}
      ${renderPhotos(entry.media)}
    </div>`;
  }

  async function loadDocument(): Promise<PrintDocument> {
    const { talk, logEntries } = await sendRequest({
      path: `${TALKS_PATH}/${talkId}/export`,
      schema: developmentTalkExportSchema,
    });
    const time = talk.scheduledAt ?? talk.heldAt;
    const details = compact([
      school.name,
      talk.teacherName,
      time && formatPattern(time, 'd MMMM yyyy'),
    ]);
    const title = `${t('talks.talk')}, ${talk.studentName}`;
    return {
      title,
      media: logEntries.flatMap(entry => entry.media),
      renderBody: renderPhotos => html`
        <h1>${title}</h1>
        <p class="muted">${details.join(' · ')}</p>
        ${talk.summary && html`<h2>${t('talks.summary')}</h2>`}
        <div>${renderParagraphs(talk.summary)}</div>
        <div>${renderTextListHtml(t('talks.goals'), talk.goals)}</div>
        <div>${renderTextListHtml(t('talks.previousGoals'), talk.previousGoals)}</div>
        ${talk.questions.length > 0 && html`<h2>${t('talks.questions')}</h2>`}
        <div>${renderQuestions(talk)}</div>
        ${logEntries.length > 0 && html`<h2>${t('talks.logEntries')}</h2>`}
        <div>${logEntries.map(entry => renderLogEntry(entry, renderPhotos))}</div>
      `,
    };
  }

  return <PrintButton loadDocument={loadDocument} />;
}
