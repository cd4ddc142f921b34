import { randomUUID } from 'node:crypto';

import { broadcastCreateSchema, threadCreateSchema } from '@kvist/contract/messages';
import type { Dependencies } from '@kvist/server/context';
import { createBroadcast } from '@kvist/server/modules/messages/broadcastService';
import { createMessage } from '@kvist/server/modules/messages/messageService';
import {
  confirmBroadcast,
  createThread,
  markThreadRead,
} from '@kvist/server/modules/messages/threadService';

import {
  createDemoContext,
  getDemoGroupId,
  getDemoUserId,
  uploadIllustration,
} from './demoContext';
import { DEMO_THREADS, type DemoThread } from './threads';

const CONFIRMING_GUARDIANS = [
  'anders.berg',
  'hodan.warsame',
  'jonas.oberg',
  'karin.ek',
  'malin.holm',
  'petra.novak',
  'ida.akesson',
];

async function seedThread(dependencies: Dependencies, thread: DemoThread): Promise<void> {
  const { subject, group, staffMember, daysAgo, schoolKind } = thread;
  const [firstMessage, ...replies] = thread.messages;
  const threadId = randomUUID();
  const childId = await getDemoUserId(dependencies, thread.child);
  await createThread(
    await createDemoContext(dependencies, { ...firstMessage, daysAgo, schoolKind }),
    threadCreateSchema.parse({
      id: threadId,
      subject,
      childId,
      body: firstMessage.body,
      groupId: group && (await getDemoGroupId(dependencies, group)),
      participantIds: staffMember && [await getDemoUserId(dependencies, staffMember)],
    })
  );

  for (const { body, illustration, ...sender } of replies) {
    const context = await createDemoContext(dependencies, { ...sender, daysAgo, schoolKind });
    const attachmentIds = illustration ? [await uploadIllustration(context, illustration)] : [];
    const photoTags = Object.fromEntries(attachmentIds.map(id => [id, [childId]]));
    await markThreadRead(context, threadId);
    await createMessage(context, { id: randomUUID(), threadId, body, attachmentIds, photoTags });
  }
  for (const username of thread.readers) {
    const context = await createDemoContext(dependencies, { username, daysAgo, schoolKind });
    await markThreadRead(context, threadId);
  }
}

async function seedBroadcast(dependencies: Dependencies): Promise<void> {
  const { record } = await createBroadcast(
    await createDemoContext(dependencies, { username: 'sara.lind', daysAgo: 1, time: '13:05' }),
    broadcastCreateSchema.parse({
      id: randomUUID(),
      groupIds: [await getDemoGroupId(dependencies, 'Ekorren')],
      subject: 'Utflykt på tisdag',
      body: 'Vi tar bussen till biblioteket och går från gården 08:45. Vi ordnar matsäck.',
      isImportant: true,
    })
  );
  for (const username of CONFIRMING_GUARDIANS) {
    const context = await createDemoContext(dependencies, { username, daysAgo: 1, time: '18:00' });
    const recipient = record.recipients.find(({ id }) => id === context.principal.userId)!;
    await confirmBroadcast(context, recipient.threadId);
  }
}

export async function seedMessages(dependencies: Dependencies): Promise<void> {
  for (const thread of DEMO_THREADS) await seedThread(dependencies, thread);
  await seedBroadcast(dependencies);
}
