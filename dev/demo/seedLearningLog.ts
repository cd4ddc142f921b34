import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { logEntryBatchCreateSchema, logEntryCreateSchema } from '@kvist/contract/learningLog';
import { createRichText } from '@kvist/contract/richText';
import { authenticatePrincipal } from '@kvist/server/access/authenticate';
import type { Dependencies, RequestContext } from '@kvist/server/context';
import { createSession } from '@kvist/server/modules/auth/sessions';
import { createComment } from '@kvist/server/modules/comments/service';
import { readGoalFile } from '@kvist/server/modules/goals/goalFile';
import { importGoals } from '@kvist/server/modules/goals/importGoals';
import { createLogEntry, createLogEntryBatch } from '@kvist/server/modules/learningLog/service';

import { createDemoContext, getDemoUserId, uploadIllustration } from './demoContext';
import { DEMO_LOG_ENTRIES, type DemoLogEntry } from './logEntries';

async function createAuthorContext(
  dependencies: Dependencies,
  entry: DemoLogEntry
): Promise<RequestContext> {
  const context = await createDemoContext(dependencies, entry);
  if (!entry.isChildMode) return context;
  const { token } = await createSession(context, context.principal.userId);
  const headers = {
    authorization: `Bearer ${token}`,
    'x-school-id': context.principal.schoolId,
    'x-child-id': await getDemoUserId(context, entry.owners[0]),
  };
  return authenticatePrincipal(context, headers, ['child']);
}

async function seedEntry(dependencies: Dependencies, entry: DemoLogEntry): Promise<string> {
  const context = await createAuthorContext(dependencies, entry);
  const { title, text = '', childQuote, staffNote, illustrations = [], goalCodes = [] } = entry;
  const perChildNotes: Record<string, string> = {};
  for (const rosterId of entry.owners) {
    perChildNotes[await getDemoUserId(context, rosterId)] = entry.perChildNotes?.[rosterId] ?? '';
  }
  const mediaIds: string[] = [];
  for (const name of illustrations) mediaIds.push(await uploadIllustration(context, name));
  const goalIds = await context.db('goals').whereIn('code', goalCodes).pluck('id');

  const id = randomUUID();
  const fields = {
    id,
    title,
    body: createRichText(text),
    childQuote,
    staffNote,
    mediaIds,
    goalIds,
  };
  const ownerUserIds = Object.keys(perChildNotes);
  if (ownerUserIds.length === 1) {
    const input = logEntryCreateSchema.parse({ ...fields, ownerUserId: ownerUserIds[0] });
    await createLogEntry(context, input);
  } else {
    const input = logEntryBatchCreateSchema.parse({ ...fields, ownerUserIds, perChildNotes });
    await createLogEntryBatch(context, input);
  }
  return id;
}

export async function seedLearningLog(dependencies: Dependencies): Promise<void> {
  const goalFile = await readGoalFile(fileURLToPath(new URL('goals.csv', import.meta.url)));
  await importGoals(dependencies, goalFile);

  for (const entry of DEMO_LOG_ENTRIES) {
    const parentId = await seedEntry(dependencies, entry);
    const { daysAgo, comments = {} } = entry;
    for (const [username, body] of Object.entries(comments)) {
      const context = await createDemoContext(dependencies, { username, daysAgo, time: '18:20' });
      await createComment(context, { id: randomUUID(), parentType: 'log', parentId, body });
    }
  }
}
