import { screen, waitFor } from '@testing-library/react-native';

import { waitForItems } from '../../support/app/assignmentActions';
import { openThread, renderGuardianThread } from '../../support/app/messageActions';
import {
  expectText,
  fillField,
  pressControl,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';

/** Returns a function that makes the picker deliver one photo. */
async function delayPicker({ pickers, createPickedFile }, pickerName) {
  const files = [await createPickedFile()];
  let resolvePick;
  pickers[pickerName].mockReturnValue(new Promise(resolve => (resolvePick = resolve)));
  return () => resolvePick(files);
}

describe('Send while the gallery is still loading', () => {
  let fixture, deliverPhotos;

  function waitForSentMedia(media) {
    const path = `/messages?threadId=${fixture.thread.id}`;
    return waitForItems(fixture.teacher, path, [{ body: 'Se bilden', media }, { body: 'Hej' }]);
  }

  beforeEach(async () => {
    fixture = await renderGuardianThread();
    deliverPhotos = await delayPicker(fixture.device, 'pickPhotos');
    await fillField('Write a message', 'Se bilden');
    await pressControl('Attach');
    await pressControl('Choose from the gallery');
    await expectText('Loading your selection…');
  });

  test('waits for the photos, even after a later picker has returned', async () => {
    await pressControl('Attach');
    await pressControl('Choose a file');
    await pressControl('Send');

    deliverPhotos();

    await waitForSentMedia([{ kind: 'image' }]);
  });

  test('does not wait once the loading is cancelled', async () => {
    await pressControl('Cancel');

    await pressControl('Send');

    await waitForSentMedia([]);
  });

  test('sends nothing when the loading is cancelled during the wait', async () => {
    await pressControl('Send');

    await pressControl('Cancel');
    await waitUntilTextIsGone('Loading your selection…');

    expect(screen.getByDisplayValue('Se bilden')).toBeVisible();
  });

  test('also waits for a file that is picked during the wait', async () => {
    const deliverFiles = await delayPicker(fixture.device, 'pickDocuments');
    await pressControl('Send');
    await pressControl('Attach');
    await pressControl('Choose a file');
    deliverPhotos();
    await screen.findByLabelText('Edit photo 1');

    deliverFiles();

    await waitForSentMedia([{ kind: 'image' }, { kind: 'image' }]);
  });

  describe('after the thread was left and reopened', () => {
    beforeEach(async () => {
      await pressControl('Back');
      await openThread(fixture.thread.subject);
    });

    test('includes the photos that have arrived', async () => {
      deliverPhotos();
      await screen.findByLabelText('Edit photo 1');

      await pressControl('Send');

      await waitForSentMedia([{ kind: 'image' }]);
    });

    test('keeps the photos that arrive after it was left again', async () => {
      await pressControl('Back');

      deliverPhotos();

      const { storage } = fixture.device;
      const draftKey = (await storage.listKeys('')).find(key => key.includes('draft'));
      await waitFor(async () => expect(await storage.getItem(draftKey)).toContain('localFile'));
    });

    test('reports the photos that arrive too late', async () => {
      await pressControl('Send');
      await waitForSentMedia([]);

      deliverPhotos();

      await expectText('A photo or file was not added in time. Attach it again.');
    });
  });
});
