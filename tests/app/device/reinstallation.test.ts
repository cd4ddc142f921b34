import { screen, waitFor } from '@testing-library/react-native';

import { createFixture } from '../../support/app/appServer';
import { renderSignedInApp, restartApp } from '../../support/app/renderApp';

describe('after a reinstallation that keeps the keychain', () => {
  let device;

  beforeEach(async () => {
    device = await renderSignedInApp((await createFixture()).guardian, { rememberMe: true });
    device.storage.values.clear();
    restartApp(device);
  });

  test("does not fill in the previous user's password", async () => {
    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  });

  test('empties the keystore', async () => {
    await waitFor(() => expect(device.keystore.values.size).toBe(0));
  });
});
