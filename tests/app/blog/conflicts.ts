import { createRichText, extractPlainText } from '@kvist/contract/richText';
import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { getBody } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import { waitForItems } from '../../support/app/assignmentActions';
import { addGalleryPhotos, startPost, waitForPosts } from '../../support/app/blogActions';
import { interceptResponses } from '../../support/app/interceptResponses';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import { insertBlogPost } from '../../support/factories/blog';
import { insertLogEntry } from '../../support/factories/learningLog';
import { insertPhoto } from '../../support/factories/media';

async function editPost() {
  await pressControl('Actions for Utflykt');
  await pressControl('Edit');
}

describe('an edit that conflicts with a colleague’s', () => {
  let getServerText;

  beforeEach(async () => {
    const fixture = await createFixture();
    const path = `/blog-posts/${(await insertBlogPost(fixture, { title: 'Utflykt' })).id}`;
    getServerText = async () => extractPlainText((await getBody(fixture.teacher.get(path))).body);
    await renderSignedInApp(fixture.teacher);
    await openTab('Blog');
    await editPost();
    await fillField('Text', 'Saras text');
    await getBody(
      fixture.colleague.patch(path, { version: 1, body: createRichText('Omars text') })
    );
    await pressControl('Save changes');
    await pressControl('Compare the versions');
  });

  test.each([
    ['Use mine', 'Saras text', 'Omars text'],
    ['Keep the saved one', 'Omars text', 'Saras text'],
  ])(
    'keeps the other text as a draft after "%s"',
    async (choice, expectedServerText, expectedDraftText) => {
      await pressControl(choice);
      await waitFor(async () => expect(await getServerText()).toBe(expectedServerText));

      await openTab('Home');
      await pressControl(/1 draft has not been sent/);
      await pressControl('Edit');

      expect(await screen.findByLabelText('Text')).toHaveDisplayValue(expectedDraftText);
    }
  );

  test('says that Edit has opened the version that was not chosen', async () => {
    await pressControl('Keep the saved one');

    await editPost();

    await expectText(/^This is the version that you did not choose/);
  });

  test('publishes both texts when they are combined', async () => {
    await pressControl('Combine and edit');
    await pressControl('Save changes');

    await waitFor(async () => expect(await getServerText()).toBe('Omars text\nSaras text'));
  });
});

describe('a photo post that a colleague changes during an edit', () => {
  let fixture, path, photo;

  beforeEach(async () => {
    fixture = await createFixture();
    photo = await insertPhoto(fixture.teacher);
    const { id } = await insertBlogPost(fixture, { title: 'Utflykt', mediaIds: [photo.id] });
    path = `/blog-posts/${id}`;
    await renderSignedInApp(fixture.teacher);
    await openTab('Blog');
    await editPost();
    await fillField('Text', 'Saras text');
  });

  test.each([
    ['title', { title: 'Sjön' }],
    ['removal of the photo', { mediaIds: [] }],
  ])("keeps the colleague's %s when the versions are combined", async (_, changes) => {
    await getBody(fixture.colleague.patch(path, { version: 1, ...changes }));
    await pressControl('Save changes');
    await pressControl('Compare the versions');

    await pressControl('Combine and edit');
    await pressControl('Save changes');

    await waitForItems(fixture.teacher, '/blog-posts', [
      { ...changes, body: createRichText('Saras text') },
    ]);
  });

  test.each([[['Use mine']], [['Combine and edit', 'Save changes']]])(
    "keeps the colleague's caption and log copies after %j",
    async controlNames => {
      const copyFields = { copyToLogs: true, childIds: [fixture.child.id] };
      const captions = { [photo.id]: 'Vid sjön' };
      await getBody(fixture.colleague.patch(path, { version: 1, captions, ...copyFields }));
      await pressControl('Save changes');
      await pressControl('Compare the versions');

      for (const name of controlNames) await pressControl(name);

      await waitForItems(fixture.teacher, '/blog-posts', [
        { version: 3, media: [{ caption: 'Vid sjön' }], ...copyFields },
      ]);
    }
  );

  test('does not send the local version to an audience that the colleague widened', async () => {
    await getBody(fixture.colleague.patch(path, { version: 1, audience: 'department' }));
    await pressControl('Save changes');
    await pressControl('Compare the versions');

    await pressControl('Use mine');

    await waitForItems(fixture.teacher, '/blog-posts', [{ version: 3, audience: 'group' }]);
  });

  test('keeps the tag that the colleague set through a log entry', async () => {
    const { colleague, child, otherChild } = fixture;
    await insertLogEntry(colleague, child, {
      mediaIds: [photo.id],
      photoTags: { [photo.id]: [otherChild.id] },
    });

    await pressControl('Edit photo 1');
    await pressControl(/Elsa Berg/, 'checkbox');
    await pressControl('Done');
    await pressControl('Save changes');

    const [{ media }] = await waitForItems(colleague, '/blog-posts', [{ version: 2 }]);
    expect(new Set(media[0].taggedChildIds)).toEqual(new Set([child.id, otherChild.id]));
  });
});

test('saves a tag that is set again after another write has removed it', async () => {
  const fixture = await createFixture();
  const { teacher, child, otherChild } = fixture;
  const { id } = await insertPhoto(teacher);
  await insertBlogPost(fixture, {
    title: 'Utflykt',
    mediaIds: [id],
    photoTags: { [id]: [otherChild.id] },
  });
  await renderSignedInApp(teacher);
  await openTab('Blog');
  await editPost();
  await pressControl('Edit photo 1');
  await insertLogEntry(teacher, child, { mediaIds: [id], photoTags: { [id]: [] } });

  await pressControl(/Nora Ek/, 'checkbox');
  await pressControl(/Nora Ek/, 'checkbox');
  await pressControl('Done');
  await pressControl('Save changes');

  const [{ media }] = await waitForItems(teacher, '/blog-posts', [{ version: 2 }]);
  expect(media[0].taggedChildIds).toEqual([otherChild.id]);
});

describe('a post that was edited offline', () => {
  let fixture, device, path;

  beforeEach(async () => {
    fixture = await createFixture();
    const { id } = await insertBlogPost(fixture, { title: 'Utflykt', audience: 'department' });
    path = `/blog-posts/${id}`;
    device = await renderSignedInApp(fixture.teacher);
    await openTab('Blog');
    await editPost();
    device.setOnline(false);
    await fillField('Text', 'Saras text');
    await pressControl('Save changes');
  });

  test('keeps the narrower audience that a colleague chose', async () => {
    await getBody(fixture.colleague.patch(path, { version: 1, audience: 'group' }));
    device.setOnline(true);
    await pressControl('Compare the versions');

    await pressControl('Use mine');

    await waitForItems(fixture.teacher, '/blog-posts', [{ version: 3, audience: 'group' }]);
  });

  test('compares the text that was typed after the edit was queued', async () => {
    await editPost();
    await fillField('Text', 'Saras nyare text');
    await pressControl('Close');
    await getBody(fixture.colleague.patch(path, { version: 1, title: 'Sjön' }));
    device.setOnline(true);

    await pressControl('Compare the versions');
    await pressControl('Open my changes');
    await pressControl('Save changes');
    await pressControl('Compare the versions');

    await expectText('Saras nyare text');
  });
});

test("keeps a colleague's tag when an edit of a queued post is sent later", async () => {
  const { teacher, colleague, child, otherChild } = await createFixture();
  const device = await renderSignedInApp(teacher);
  await startPost('Utflykt');
  device.setOnline(false);
  await addGalleryPhotos();
  await pressControl('Publish');
  await editPost();
  await fillField('Text', 'Saras text');
  device.setOnline(true);
  const [{ mediaIds }] = await waitForPosts(colleague, 1);
  await insertLogEntry(colleague, child, {
    mediaIds,
    photoTags: { [mediaIds[0]]: [otherChild.id] },
  });

  await pressControl('Save changes');

  const [{ media }] = await waitForItems(colleague, '/blog-posts', [{ version: 2 }]);
  expect(media[0].taggedChildIds).toEqual([otherChild.id]);
});

describe('"Use mine" for a shared draft', () => {
  let fixture, device, path;

  beforeEach(async () => {
    fixture = await createFixture();
    path = `/blog-posts/${(await insertBlogPost(fixture, { title: 'Utflykt', status: 'draft' })).id}`;
    device = await renderSignedInApp(fixture.teacher);
    device.dialogs.confirm.mockResolvedValue(false);
    await openTab('Blog');
    await editPost();
    await fillField('Text', 'Saras text');
  });

  test("asks before it publishes a colleague's untagged photo", async () => {
    const mediaIds = [(await insertPhoto(fixture.colleague)).id];
    await getBody(fixture.colleague.patch(path, { version: 1, mediaIds }));
    await pressControl('Publish');
    await pressControl('Compare the versions');

    await pressControl('Use mine');

    expect(await screen.findByLabelText('Edit photo 1')).toBeVisible();
    await waitForPosts(fixture.guardian, 0);
  });

  test('keeps the text of a withdrawn publication when a colleague has published', async () => {
    device.setOnline(false);
    await pressControl('Publish');
    await editPost();
    await pressControl('Save draft');
    await getBody(fixture.colleague.patch(path, { version: 1, status: 'published' }));
    device.setOnline(true);
    await pressControl('Compare the versions');

    await pressControl('Use mine');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue(/Saras text/);
  });

  test('asks before it adds an untagged photo to what a colleague has published', async () => {
    await addGalleryPhotos();
    await getBody(fixture.colleague.patch(path, { version: 1, status: 'published' }));
    await pressControl('Save draft');
    await pressControl('Compare the versions');

    await pressControl('Use mine');

    expect(await screen.findByLabelText('Edit photo 1')).toBeVisible();
    await waitForItems(fixture.guardian, '/blog-posts', [{ media: [] }]);
  });
});

test('asks about the photos before "Use mine" widens what a colleague has published', async () => {
  const fixture = await createFixture();
  const mediaIds = [(await insertPhoto(fixture.teacher)).id];
  const { id } = await insertBlogPost(fixture, { title: 'Utflykt', status: 'draft', mediaIds });
  const device = await renderSignedInApp(fixture.teacher);
  device.dialogs.confirm.mockResolvedValue(false);
  await openTab('Blog');
  await editPost();
  await pressControl(/Shown to/);
  await pressControl(/department/i, 'radio');
  await getBody(fixture.colleague.patch(`/blog-posts/${id}`, { version: 1, status: 'published' }));
  await pressControl('Save draft');
  await pressControl('Compare the versions');

  await pressControl('Use mine');

  expect(await screen.findByLabelText('Edit photo 1')).toBeVisible();
  await waitForItems(fixture.teacher, '/blog-posts', [{ audience: 'group' }]);
});

test('refuses Save draft for a post that was published without an acknowledgement', async () => {
  const { teacher, guardian } = await createFixture();
  const dropConnection = jest.fn().mockImplementationOnce(config => {
    device.setOnline(false);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  interceptResponses(
    config => config.method === 'post' && config.url === '/blog-posts' && dropConnection(config)
  );
  const device = await renderSignedInApp(teacher);
  await startPost('Utflykt');
  await pressControl('Publish');
  await waitFor(() => expect(dropConnection).toHaveBeenCalled());
  await editPost();
  await addGalleryPhotos();
  await pressControl('Save draft');

  device.setOnline(true);

  await expectText(/already published/);
  await waitForItems(guardian, '/blog-posts', [{ media: [] }]);
});
