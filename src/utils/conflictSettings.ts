import { compact, differenceWith, union } from 'es-toolkit/array';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { mergePlainText } from './conflictTexts';

/** The lists and choices that a conflict must not lose, for the records that have them. */
const settingsSchema = z
  .object({
    groupId: z.string(),
    audience: z.enum(['group', 'department']),
    childIds: z.array(z.string()),
    copyToLogs: z.boolean(),
    publishAt: z.string().nullable(),
    year: z.number(),
    week: z.number(),
    allowLate: z.boolean(),
    startDate: z.string(),
    endDate: z.string(),
    date: z.string(),
    occurredOn: z.string(),
    dueDate: z.string(),
    dueAt: z.string(),
    matrixId: z.string().nullable(),
    planId: z.string().nullable(),
    responsibleUserId: z.string().nullable(),
    isDone: z.boolean(),
    goalIds: z.array(z.string()),
    goals: z.array(z.string()),
    reminders: z.array(z.string()),
    criteria: z.array(z.object({ id: z.string(), text: z.string(), levels: z.array(z.string()) })),
    marks: z.record(z.string(), z.number()),
    perChildNotes: z.record(z.string(), z.string()),
  })
  .partial();

/** The settings that decide who reads a record, and when. The comparison does not show them. */
export const DISTRIBUTION_SETTING_NAMES = [
  'groupId',
  'audience',
  'childIds',
  'copyToLogs',
  'publishAt',
  'year',
  'week',
  'allowLate',
];

const logEntryNoteSchema = z
  .object({ ownerUserId: z.string(), perChildNote: z.string() })
  .transform(entry => ({ perChildNotes: { [entry.ownerUserId]: entry.perChildNote } }));

export type RecordSettings = z.infer<typeof settingsSchema>;
type Criteria = NonNullable<RecordSettings['criteria']>;

/** `values` is a form's values or the server's record. `fieldNames` are the form's. */
export function pickSettings(
  values: Record<string, unknown>,
  fieldNames: string[]
): RecordSettings {
  const formValues: typeof values = { ...values, ...logEntryNoteSchema.safeParse(values).data };
  return settingsSchema.safeParse(pick(formValues, fieldNames)).data ?? {};
}

/** Returns the text that users have written in `settings`, one item per line. */
export function listSettingTexts(settings: RecordSettings): string[] {
  const { reminders = [], goals = [], criteria = [], perChildNotes = {} } = settings;
  return compact([
    ...reminders,
    ...goals,
    ...criteria.map(({ text, levels }) => `${text}: ${levels.join(' · ')}`),
    ...Object.values(perChildNotes),
  ]);
}

function mergeCriteria(remote: Criteria, local: Criteria): Criteria {
  const localOnly = differenceWith(local, remote, isEqual);
  return [...remote, ...localOnly.map(criterion => ({ ...criterion, id: randomUUID() }))];
}

/**
 * Keeps the list items of both versions, the narrower audience, and each remote choice that the
 * local one leaves unset.
 */
export function mergeSettings(remote: RecordSettings, local: RecordSettings): RecordSettings {
  const merged: RecordSettings = { ...remote, ...pickBy(local, Boolean) };
  for (const name of ['childIds', 'goalIds', 'goals', 'reminders'] as const) {
    if (local[name]) merged[name] = union(remote[name] ?? [], local[name]);
  }
  if (remote.audience === 'group') merged.audience = 'group';
  if (local.criteria) merged.criteria = mergeCriteria(remote.criteria ?? [], local.criteria);
  if (local.marks) merged.marks = { ...remote.marks, ...local.marks };
  for (const [childId, note] of Object.entries(remote.perChildNotes ?? {})) {
    const mergedNote = mergePlainText(note, local.perChildNotes?.[childId] ?? '');
    merged.perChildNotes = { ...merged.perChildNotes, [childId]: mergedNote };
  }
  return merged;
}
