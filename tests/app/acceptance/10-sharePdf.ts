import { createFixture } from '../../support/app/appServer';
import { waitForLogEntries } from '../../support/app/logActions';
import { pressControl, renderSignedInApp } from '../../support/app/renderApp';
import { sharePdf } from '../../support/app/shareActions';

test('creates a log entry with a PDF that another app has shared', async () => {
  const { teacher, child, guardian } = await createFixture();
  const device = await renderSignedInApp(teacher);

  await sharePdf(device);
  await pressControl(/Choose whose log/);
  await pressControl(/Elsa Berg/);
  await pressControl('Publish');

  const [entry] = await waitForLogEntries(guardian, child, 1);
  expect(entry.media).toMatchObject([{ fileName: 'Schema.pdf', mime: 'application/pdf' }]);
});
