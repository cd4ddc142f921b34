import { screen, waitFor } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderSignedInApp,
  setWindowSize,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { insertBlogPost, insertComment, insertPhotoPost } from '../../support/factories/blog';
import { answerPhotoPermission } from '../../support/factories/media';

let fixture, post;

beforeEach(async () => {
  fixture = await createFixture();
  post = await insertBlogPost(fixture, { title: 'Skogsdag' });
});

async function openPostAs(account) {
  await renderSignedInApp(account);
  await pressControl(/Skogsdag/);
  await screen.findByLabelText('Write a comment');
}

test('marks a post read when a guardian opens it', async () => {
  await openPostAs(fixture.guardian);

  await waitFor(async () =>
    expect((await getBody(fixture.teacher.get(`/blog-posts/${post.id}`))).readChildCount).toBe(1)
  );
});

test('shows a sent comment and clears the composer', async () => {
  await openPostAs(fixture.guardian);

  await fillField('Write a comment', 'Vad kul!');
  await pressControl('Send the comment');

  expect(await screen.findByLabelText('Actions for Comment by Maria Berg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('');
});

test('edits an own comment', async () => {
  const comment = await insertComment(fixture.guardian, post);
  await openPostAs(fixture.guardian);

  await pressControl('Actions for Comment by Maria Berg');
  await pressControl('Edit');
  await fillField('Write a comment', 'Rättad');
  await pressControl('Save the comment');

  await waitFor(async () =>
    expect((await getBody(fixture.teacher.get(`/comments/${comment.id}`))).body).toBe('Rättad')
  );
});

test('keeps the selection and a typed comment when the phone layout becomes a split view', async () => {
  await openPostAs(fixture.guardian);
  await fillField('Write a comment', 'Halvfärdig');

  setWindowSize('tablet');

  expect(await screen.findByRole('radio', { name: 'Posts' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue('Halvfärdig');
});

test("closes one sibling's post when the guardian switches child", async () => {
  await fixture.changeRoster({ guardian: { guardianOf: ['child', 'otherDepartmentChild'] } });
  await renderSignedInApp(fixture.guardian, { size: 'tablet' });
  await pressControl(/Elsa/, 'radio');
  await pressControl(/Skogsdag/);

  await pressControl(/Ebbe/, 'radio');

  await expectText('Choose a post');
});

test('restores a deleted post with Undo', async () => {
  await renderSignedInApp(fixture.teacher);
  await openTab('Blog');
  await pressControl('Actions for Skogsdag');
  await pressControl('Delete');
  await screen.findByText('No posts yet');

  await pressControl('Undo');

  await expectText('Skogsdag');
});

test('prompts a guardian on Home until they answer about photo permission', async () => {
  await renderSignedInApp(fixture.guardian);

  await pressControl(/Answer about photo permission/);
  await pressControl(/No photos/, 'radio');
  await pressControl('Back');

  await waitUntilTextIsGone('Answer about photo permission');
  expect((await getBody(fixture.guardian.get('/children'))).items).toMatchObject([
    { photoPermissionAnswer: 'none' },
  ]);
});

test('releases photos through the review grid after a withdrawal', async () => {
  await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'group');
  const { photo } = await insertPhotoPost(fixture);
  await answerPhotoPermission(fixture.otherGuardian, fixture.otherChild, 'ownLog');
  await renderSignedInApp(fixture.teacher);

  await pressControl(/Review 1 photo/);
  await pressControl('Done: Nora is in none');

  await screen.findByText('All photos are reviewed');
  expect((await fixture.guardian.get(`/media/${photo.id}`)).status).toBe(200);
});

test('shows staff the activation code that they issue', async () => {
  await renderSignedInApp(fixture.teacher);

  await pressControl('Group');
  await pressControl(/Nora Ek/);
  await pressControl('Create activation code');

  await expectText(/^\w{4}-\w{4}-\w{4}$/);
});
