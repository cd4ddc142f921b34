import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { createFixture } from '../../support/app/appServer';
import { startChildMode } from '../../support/app/logActions';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

testOnAndroid('stays in child mode when the back button is pressed', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startChildMode(await createFixture());
  const [, handleBackPress] = addListener.mock.lastCall;

  const isConsumed = await act(async () => handleBackPress());

  expect(isConsumed).toBe(true);
  expect(screen.getByLabelText('Take a photo')).toBeOnTheScreen();
});
