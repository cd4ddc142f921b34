import { waitFor } from '@testing-library/react-native';

import { getBody } from '../../support/actors';
import { createFixture } from '../../support/app/appServer';
import {
  expectText,
  fillField,
  pressControl,
  renderSignedInApp,
  waitUntilTextIsGone,
} from '../../support/app/renderApp';
import { insertHomework } from '../../support/factories/homework';
import { insertPhoto } from '../../support/factories/media';

let fixture;

beforeEach(async () => {
  fixture = await createFixture();
});

test('publishes homework with a subject', async () => {
  await renderSignedInApp(fixture.schoolTeacher);
  await pressControl('Homework');
  await pressControl('Create homework');
  await fillField('Title', 'Bråk');
  await pressControl('Mathematics', 'radio');

  await pressControl('Publish');

  await expectText('Homework · Mathematics');
  expect((await getBody(fixture.student.get('/homework'))).items).toMatchObject([
    { title: 'Bråk' },
  ]);
});

test("opens homework from a student's Home", async () => {
  await insertHomework(fixture);
  await renderSignedInApp(fixture.student);

  await pressControl(/Glosor/);

  await expectText('Öva på veckans ord.');
});

test('undoes a deletion', async () => {
  await insertHomework(fixture);
  await renderSignedInApp(fixture.schoolTeacher);
  await pressControl(/Glosor/);
  await pressControl('Actions for Glosor');
  await pressControl('Delete');
  await waitUntilTextIsGone('Glosor');

  await pressControl('Undo');

  await expectText('Glosor');
});

test('prints a photographed worksheet at full size', async () => {
  await insertHomework(fixture, { mediaIds: [(await insertPhoto(fixture.schoolTeacher)).id] });
  const device = await renderSignedInApp(fixture.student);
  await pressControl(/Glosor/);
  await pressControl('Photo 1');

  await pressControl('Print or share');
  await pressControl('Print');

  await waitFor(() =>
    expect(device.printer.printHtml).toHaveBeenCalledWith(
      expect.stringMatching(/class="full-page".*<img/s)
    )
  );
});
