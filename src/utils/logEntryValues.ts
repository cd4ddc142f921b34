import { logEntryFormSchema, type LogEntry } from '@kvist/contract/learningLog';
import { createRichText, extractPlainText } from '@kvist/contract/richText';
import { toSchoolDate } from '@kvist/contract/time';
import { z } from 'zod';

export const logEntryValuesSchema = logEntryFormSchema.extend({
  /**
   * What saving changes. `entry`: this entry. `copies`: its copies too. `batch`: the draft holds a
   * whole batch, with its children and every child's photos.
   */
  editScope: z.enum(['entry', 'copies', 'batch']),
});

export type LogEntryValues = z.infer<typeof logEntryValuesSchema>;

export function createLogEntryValues(
  ownerUserIds: string[],
  editScope: LogEntryValues['editScope']
): LogEntryValues {
  return {
    editScope,
    ownerUserIds,
    title: '',
    body: createRichText(''),
    childQuote: '',
    staffNote: '',
    perChildNotes: {},
    occurredOn: toSchoolDate(new Date()),
    goalIds: [],
    planId: null,
  };
}

export function toLogEntryValues(entry: LogEntry): LogEntryValues {
  const { ownerUserId, title, body, childQuote, staffNote = '', occurredOn, goalIds } = entry;
  return {
    editScope: 'entry',
    ownerUserIds: [ownerUserId],
    title,
    body,
    childQuote,
    staffNote,
    perChildNotes: { [ownerUserId]: entry.perChildNote },
    occurredOn,
    goalIds,
    planId: entry.planId,
  };
}

export function summarizeLogEntry({ title, body, childQuote }: LogEntryValues): string {
  return title || extractPlainText(body).trim() || childQuote;
}
