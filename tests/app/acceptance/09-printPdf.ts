import { renderDocumentPost } from '../../support/app/documentActions';
import { pressControl } from '../../support/app/renderApp';
import { PDF_CONTENT } from '../../support/factories/media';

test('opens the system print dialog with the attached PDF', async () => {
  const { device } = await renderDocumentPost('Schema.pdf', PDF_CONTENT);
  await pressControl(/Schema.pdf/);

  await pressControl('Print');

  const [printedUri] = device.printer.printPdf.mock.lastCall;
  expect(await device.documents.readBase64(printedUri)).toBe(PDF_CONTENT.toString('base64'));
});
