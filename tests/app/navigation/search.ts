import { act, screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import {
  expectText,
  fillField,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import { insertBlogPost } from '../../support/factories/blog';
import { insertLogEntry } from '../../support/factories/learningLog';
import { insertMessage, insertThread } from '../../support/factories/messages';

async function searchFor(text) {
  await pressControl('Search');
  await fillField('Search Kvist', text);
}

test('opens the thread of a message that is found', async () => {
  const fixture = await createFixture();
  await insertMessage(fixture.guardian, await insertThread(fixture), {
    body: 'Vantarna är borta.',
  });
  await renderSignedInApp(fixture.guardian);

  await searchFor('vante');
  await pressControl(/är borta/);

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

test('opens a result beside the list on a tablet', async () => {
  const fixture = await createFixture();
  await insertBlogPost(fixture, { title: 'Igelkotten' });
  await renderSignedInApp(fixture.guardian, { size: 'tablet' });
  await searchFor('igel');

  await pressControl(/Igelkotten/);

  await screen.findByLabelText('Write a comment');
  expect(screen.getByDisplayValue('igel')).toBeVisible();
});

test('shows the last search again when it is reopened', async () => {
  await renderSignedInApp((await createFixture()).teacher);
  await searchFor('dinosaurie');
  await expectText('No results');
  await pressControl('Back');

  await pressControl('Search');

  expect(screen.getByDisplayValue('dinosaurie')).toBeOnTheScreen();
});

test('switches to the child whom a result concerns', async () => {
  const fixture = await createFixture({ guardian: { guardianOf: ['child', 'departmentChild'] } });
  await insertBlogPost(fixture, { title: 'Igelkotten' });
  await renderSignedInApp(fixture.guardian, { size: 'tablet' });
  await pressControl(/Alva/, 'radio');

  await searchFor('igel');
  await pressControl(/Igelkotten/);

  await screen.findByLabelText('Write a comment');
  await pressControl('Back');
  expect(await screen.findByRole('radio', { name: /Elsa/ })).toBeChecked();
});

test('narrows the results to one kind', async () => {
  const fixture = await createFixture();
  await insertBlogPost(fixture, { title: 'Igelkotten' });
  await insertLogEntry(fixture.teacher, fixture.child, { title: 'Igelkottar' });
  await renderSignedInApp(fixture.teacher);
  await searchFor('igel');
  await screen.findByText('Igelkotten');

  await pressControl('Learning log', 'radio');

  await expectText('Igelkottar');
  expect(screen.queryByText('Igelkotten')).not.toBeOnTheScreen();
});

test('stores no search on the device', async () => {
  const device = await renderSignedInApp((await createFixture()).teacher);

  await searchFor('dinosaurie');
  await screen.findByText('No results');

  expect([...device.storage.values].join()).not.toContain('dinosaurie');
});

test('says that a search waits for a connection', async () => {
  const device = await renderSignedInApp((await createFixture()).guardian);
  act(() => device.setOnline(false));

  await searchFor('igel');

  await expectText('The search runs when you are online again.');
});
