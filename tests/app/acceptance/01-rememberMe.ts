import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import {
  expectText,
  pressControl,
  renderSignedInApp,
  restartApp,
} from '../../support/app/renderApp';

test('pre-fills the credentials after a restart and signs in with them', async () => {
  const { teacher } = await createFixture();
  const device = await renderSignedInApp(teacher, { rememberMe: true });

  restartApp(device);

  expect(await screen.findByLabelText('Username')).toHaveDisplayValue(teacher.username);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  await pressControl('Sign in');
  await expectText('Document now');
});
