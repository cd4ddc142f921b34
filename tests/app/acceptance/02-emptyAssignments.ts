import { screen } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { expectText, openTab, renderSignedInApp } from '../../support/app/renderApp';

test('shows a teacher with an empty group the empty message and a create button', async () => {
  const { otherClassTeacher } = await createFixture();
  await renderSignedInApp(otherClassTeacher);

  await openTab('Assignments');

  await expectText('No assignments yet');
  expect(screen.getByRole('button', { name: 'Create assignment' })).toBeEnabled();
});
