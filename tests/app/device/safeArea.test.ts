import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createFixture } from '../../support/app/appServer';
import { renderSignedInApp } from '../../support/app/renderApp';

const BOTTOM_INSET = 61;

function listAncestorBottomPaddings({ parent }) {
  if (!parent) return [];
  return [
    StyleSheet.flatten(parent.props.style)?.paddingBottom,
    ...listAncestorBottomPaddings(parent),
  ];
}

test("keeps a tab's content above the bottom safe area on a tablet", async () => {
  useSafeAreaInsets.mockReturnValue({ top: 24, right: 0, bottom: BOTTOM_INSET, left: 0 });

  await renderSignedInApp((await createFixture()).guardian, { size: 'tablet' });

  const title = await screen.findByRole('heading', { name: 'Home' });
  expect(listAncestorBottomPaddings(title)).toContain(BOTTOM_INSET);
});
