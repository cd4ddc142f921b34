import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  buildRecordRequest,
  findEditableDraft,
  submitDraft,
} from '../../../src/services/sync/drafts';
import { createLocalAttachment } from '../../../src/services/sync/localFiles';
import { getBody } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { createFakeDevice } from '../../support/app/fakeDevice';
import { REQUEST_FAULTS, runSyncProcess } from '../../support/app/faultySync';
import { buildBlogPost } from '../../support/factories/blog';

const MAX_PROCESS_COUNT = 15;

let fixture;

beforeAll(async () => {
  fixture = await createFixture();
});

async function createStoredDraft(device, photoCount) {
  const attachments = [];
  while (attachments.length < photoCount)
    attachments.push(
      await createLocalAttachment(device, await device.createPickedFile(), 'camera')
    );
  const id = randomUUID();
  const scope = { schoolId: fixture.teacher.schoolId, role: 'preschoolTeacher' };
  const draft = {
    id,
    scope,
    attachments,
    values: { title: id },
    baseVersion: null,
    updatedAt: 'first',
  };
  await device.storage.setItem(`draft/${id}`, JSON.stringify(draft));
  return draft;
}

function submitPost(sync, draft) {
  const fields = buildBlogPost(fixture, {
    id: draft.id,
    ...draft.values,
    mediaIds: draft.attachments.map(({ id }) => id),
  });
  return submitDraft(sync, draft, {
    buildRequest: baseVersion => buildRecordRequest('/blog-posts', fields, baseVersion),
  });
}

async function listPostsTitled(title) {
  const { items } = await getBody(fixture.teacher.get('/blog-posts', { limit: 5 }));
  return items.filter(post => post.title === title);
}

test('publishes every post exactly once, with its photos in order, through 200 fault sequences', async () => {
  const faultSequence = fc.record({
    photoCount: fc.integer({ min: 0, max: 3 }),
    tapCount: fc.integer({ min: 1, max: 2 }),
    faults: fc.array(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), {
      minLength: 1,
      maxLength: 8,
    }),
    crashSteps: fc.array(fc.integer({ min: 1, max: 14 }), { maxLength: 3 }),
  });

  const property = fc.asyncProperty(
    faultSequence,
    async ({ photoCount, tapCount, faults, crashSteps }) => {
      const device = createFakeDevice();
      const draft = await createStoredDraft(device, photoCount);
      const options = { device, account: fixture.teacher, requestFaults: [...faults] };

      for (let index = 0; device.storage.values.size > 0 && index < MAX_PROCESS_COUNT; index += 1) {
        await runSyncProcess({ ...options, crashStep: crashSteps[index] }, async sync => {
          if (sync.drafts.findItem(draft.id))
            await Promise.all(Array.from({ length: tapCount }, () => submitPost(sync, draft)));
        });
      }

      expect(await listPostsTitled(draft.id)).toMatchObject([
        { mediaIds: draft.attachments.map(({ id }) => id), version: 1 },
      ]);
    }
  );

  await fc.assert(property, { seed: 20270107, numRuns: 200 });
}, 300_000);

test('sends an edit as a PATCH after a POST whose response was lost', async () => {
  const device = createFakeDevice();
  const draft = await createStoredDraft(device, 0);

  await runSyncProcess(
    { device, account: fixture.teacher, requestFaults: ['responseLost'] },
    async (sync, runner) => {
      await submitPost(sync, draft);
      await runner.flushSyncQueue();
      await submitPost(sync, { ...findEditableDraft(sync, draft.id), values: { title: 'Rättad' } });
    }
  );

  expect(await listPostsTitled('Rättad')).toMatchObject([{ id: draft.id, version: 2 }]);
});

test('uploads a photo again when the server no longer has it', async () => {
  const device = createFakeDevice();
  const draft = await createStoredDraft(device, 1);
  const mediaIds = [draft.attachments[0].id];

  await runSyncProcess({ device, account: fixture.teacher, requestFaults: [] }, async sync => {
    await submitPost(sync, draft);
    await sync.queue.saveItem({ ...sync.queue.listItems()[0], uploadedMediaIds: mediaIds });
  });

  expect(await listPostsTitled(draft.id)).toMatchObject([{ mediaIds }]);
});

test("bases an edit of a queued post on that post's photos", async () => {
  const device = createFakeDevice();
  const draft = await createStoredDraft(device, 1);
  let editedDraft;

  await runSyncProcess({ device, account: fixture.teacher, requestFaults: [] }, async sync => {
    await submitPost(sync, draft);
    editedDraft = findEditableDraft(sync, draft.id);
  });

  expect(editedDraft).toMatchObject({ baseVersion: 1, baseMediaIds: [draft.attachments[0].id] });
});
