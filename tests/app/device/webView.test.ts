import { renderDocumentPost } from '../../support/app/documentActions';
import { expectText, pressControl } from '../../support/app/renderApp';
import { PDF_CONTENT } from '../../support/factories/media';

test('opens a document whose fileName contains template literal syntax', async () => {
  await renderDocumentPost('Tema "höst" `v2` ${1}.pdf', PDF_CONTENT);

  await pressControl(/Tema/);

  await expectText(/%PDF/);
});
