import { recordAuditEvent } from '@kvist/server/modules/audit/events';
import { subDays } from 'date-fns/subDays';
import { beforeEach, describe, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { insertBlogPost } from '../support/factories/blog';
import { insertPhoto } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

describe('purgeUnattachedMedia', () => {
  let photo;

  beforeEach(async () => {
    photo = await insertPhoto(fixture.teacher);
    await server.runJobs('purgeUnattachedMedia');
  });

  const findPhotoRow = () => server.db('media').where({ id: photo.id }).first();

  async function purgeAfterDays(dayCount) {
    server.clock.advanceDays(dayCount);
    await server.runJobs('purgeUnattachedMedia');
  }

  test('deletes the row and both files after 30 days', async () => {
    const { storageRef } = await findPhotoRow();

    await purgeAfterDays(31);

    expect(await findPhotoRow()).toBeUndefined();
    await expect(server.mediaStorage.getObject(`${storageRef}.full`)).rejects.toThrow('ENOENT');
    await expect(server.mediaStorage.getObject(`${storageRef}.thumbnail`)).rejects.toThrow(
      'ENOENT'
    );
  });

  test('keeps media for 29 days', async () => {
    await purgeAfterDays(29);

    expect(await findPhotoRow()).toBeDefined();
  });

  test('keeps attached media', async () => {
    await insertBlogPost(fixture, { mediaIds: [photo.id] });

    await purgeAfterDays(31);
    await purgeAfterDays(31);

    expect(await findPhotoRow()).toBeDefined();
  });

  test('restarts the period for media that was attached only between two runs', async () => {
    server.clock.advanceDays(20);
    const post = await insertBlogPost(fixture, { mediaIds: [photo.id] });
    await getBody(fixture.teacher.patch(`/blog-posts/${post.id}`, { version: 1, mediaIds: [] }));

    await purgeAfterDays(20);

    expect(await findPhotoRow()).toBeDefined();
  });
});

describe('purgeExpiredCredentials', () => {
  const listUserIds = (table, ...accounts) =>
    server
      .db(table)
      .whereIn(
        'userId',
        accounts.map(account => account.id)
      )
      .pluck('user_id');

  test('deletes only the tokens that were unused for 30 days', async () => {
    const { teacher, guardian } = fixture;
    server.clock.advanceDays(20);
    await teacher.get('/me');
    server.clock.advanceDays(11);

    await server.runJobs('purgeExpiredCredentials');

    expect(await listUserIds('sessions', teacher, guardian)).toEqual([teacher.id]);
  });

  test('deletes only the activation codes that have expired', async () => {
    const { teacher, guardian, coGuardian } = fixture;
    await getBody(teacher.post(`/users/${guardian.id}/activation-code`));
    server.clock.advanceDays(15);
    await getBody(teacher.post(`/users/${coGuardian.id}/activation-code`));

    await server.runJobs('purgeExpiredCredentials');

    expect(await listUserIds('activationCodes', guardian, coGuardian)).toEqual([coGuardian.id]);
  });
});

test('purgeOldAuditEvents deletes only the events older than the retention period', async () => {
  const targetId = fixture.child.id;
  server.clock.setTime(subDays(new Date(), 731));
  await recordAuditEvent(server, 'log.read', targetId);
  server.clock.advanceDays(2);
  await recordAuditEvent(server, 'log.export', targetId);
  server.clock.advanceDays(729);

  await server.runJobs('purgeOldAuditEvents');

  expect(await server.db('auditEvents').where({ targetId }).pluck('action')).toEqual([
    'log.export',
  ]);
});
