import { html } from '@kvist/contract/html';
import { renderRichTextHtml } from '@kvist/contract/richTextHtml';
import { weeklyLetterSchema } from '@kvist/contract/weeklyLetters';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendRequest } from '../../hooks/api';
import { useScope } from '../../hooks/scope';
import { useWeekFormatters } from '../../hooks/weekFormat';
import { WEEKLY_LETTERS_PATH } from '../../hooks/weeklyLetters';
import type { PrintDocument } from '../../utils/print/printDocument';
import { renderTextListHtml } from '../../utils/print/textListHtml';
import { PrintButton } from '../ui/PrintButton';

export function WeeklyLetterPrintButton({ letterId }: { letterId: string }): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatWeekDates } = useWeekFormatters();
  const sendRequest = useSendRequest();

  async function loadDocument(): Promise<PrintDocument> {
    const letter = await sendRequest({
      path: `${WEEKLY_LETTERS_PATH}/${letterId}/export`,
      schema: weeklyLetterSchema,
    });
    const name = t('weeklyLetters.name', { week: letter.week });
    const details = compact([
      school.name,
      letter.groupName,
      formatWeekDates(letter.weekStartDate),
      letter.authorName,
    ]);
    return {
      title: `${name}, ${letter.groupName}`,
      media: letter.media,
      renderBody: renderPhotos => html`
        <h1>${name}</h1>
        <p class="muted">${details.join(' · ')}</p>
        ${letter.title && html`<h2>${letter.title}</h2>`}
        <div>${renderRichTextHtml(letter.body)}</div>
        <div>${renderTextListHtml(t('weeklyLetters.reminders'), letter.reminders)}</div>
        ${renderPhotos(letter.media)}
      `,
    };
  }

  return <PrintButton loadDocument={loadDocument} />;
}
