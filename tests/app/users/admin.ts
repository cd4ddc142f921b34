import { screen } from '@testing-library/react-native';

import { createI18n } from '../../../src/i18n/createI18n';
import { describeAction } from '../../../src/screens/admin/auditEventText';
import { createFixture } from '../../support/app/appServer';
import {
  expectText,
  fillField,
  openTab,
  pressControl,
  renderAppAndSignIn,
  renderSignedInApp,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { insertBlogPost } from '../../support/factories/blog';
import { answerPhotoPermission } from '../../support/factories/media';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

test("shows a group's children with their guardians", async () => {
  await renderSignedInApp(fixture.admin);

  await pressControl(/Ekorren/);

  await expectText('Anders Berg and Maria Berg');
});

test('finds a person by name', async () => {
  await renderSignedInApp(fixture.admin);
  await openTab('People');
  await screen.findByText('Alva Lund');

  await fillField('Search people', 'sofia');

  await waitUntilTextIsGone('Alva Lund');
  await expectText('Sofia Lund');
});

test("opens a child's audit events from the child's page", async () => {
  await insertBlogPost(fixture);
  await answerPhotoPermission(fixture.guardian, fixture.child, 'group');
  await renderSignedInApp(fixture.admin);
  await pressControl(/Ekorren/);
  await pressControl(/Elsa Berg/);

  await pressControl('Show in the audit log');

  await expectText('Maria Berg, concerning Elsa Berg');
  expect(screen.queryByText('Post created')).not.toBeOnTheScreen();
});

test('filters the audit log to refusals', async () => {
  const post = await insertBlogPost(fixture);
  await fixture.otherDepartmentGuardian.get(`/blog-posts/${post.id}`);
  await renderSignedInApp(fixture.admin);
  await openTab('Audit log');
  await screen.findByText('Post created');

  await pressControl('Refused', 'radio');

  await waitUntilTextIsGone('Post created');
  await expectText('Access refused: Post');
});

test.each([
  ['log.read', 'Learning log read'],
  ['session.create', 'Sign-in'],
  ['futureType.read', 'Content read'],
  ['blog.futureVerb', 'Post updated'],
])('words the action %s as "%s"', async (action, expectedText) => {
  expect(describeAction((await createI18n('en')).t, action)).toBe(expectedText);
});

test('signs out a lost device from Settings', async () => {
  const lostDevice = fixture.guardian.withHeaders({ 'X-Device-Name': 'Google Pixel 8' });
  await lostDevice.get('/me');
  await renderAppAndSignIn(fixture.guardian);
  await pressControl('Settings');

  await pressControl('Sign out Google Pixel 8');

  await waitUntilTextIsGone('Google Pixel 8');
  expect((await lostDevice.get('/me')).status).toBe(401);
});
