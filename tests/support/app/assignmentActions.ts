import { waitFor } from '@testing-library/react-native';

import { getBody } from '../actors';
import { openTab, pressControl } from './renderApp';

/** Opens the assignment that `insertAssignment` creates by default. */
export async function openAssignment() {
  await openTab('Assignments');
  await pressControl(/^Vattnets kretslopp/);
}

/** Waits until the list at `path` matches `expectedItems`, and returns its items. */
export function waitForItems(actor, path, expectedItems) {
  return waitFor(async () => {
    const { items } = await getBody(actor.get(path));
    expect(items).toMatchObject(expectedItems);
    return items;
  });
}
