import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoDocuments } from '../../../src/services/device/documents';
import { expoPrinter } from '../../../src/services/device/printer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = {
  id: 'media-1',
  url: 'http://localhost/media-1',
  fileName: 'Schema.pdf',
  mime: 'application/pdf',
};

async function writeDownload(_url, file) {
  file.write('%PDF');
  return file;
}

beforeEach(async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(writeDownload);
  await expoDocuments.clearCache();
});

test('finds and reads a downloaded document', async () => {
  await expoDocuments.downloadDocument(DOCUMENT);

  const uri = await expoDocuments.findCachedDocument(DOCUMENT);

  expect(await expoDocuments.readBase64(uri)).toBe(btoa('%PDF'));
});

test('does not treat an interrupted download as cached', async () => {
  File.downloadFileAsync.mockImplementation(async (url, file) => {
    await writeDownload(url, file);
    throw new Error('Connection reset');
  });

  await expect(expoDocuments.downloadDocument(DOCUMENT)).rejects.toMatchObject({ code: 'network' });

  expect(await expoDocuments.findCachedDocument(DOCUMENT)).toBeUndefined();
});

test('finds nothing after the cache is cleared', async () => {
  await expoDocuments.downloadDocument(DOCUMENT);

  await expoDocuments.clearCache();

  expect(await expoDocuments.findCachedDocument(DOCUMENT)).toBeUndefined();
});

test("keeps a fileName with path syntax inside the document's directory", async () => {
  const uri = await expoDocuments.downloadDocument({ ...DOCUMENT, fileName: '../../Schema.pdf' });

  expect(uri).toMatch(/\/documents\/media-1\/[^/]+Schema\.pdf$/);
});

describe('openInAnotherApp', () => {
  async function openOnPlatform(platform) {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    const uri = await expoDocuments.downloadDocument(DOCUMENT);
    await expoDocuments.openInAnotherApp({ ...DOCUMENT, uri });
    replacedPlatform.restore();
    return new File(uri);
  }

  test('opens the share sheet on iOS', async () => {
    const file = await openOnPlatform('ios');

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { dialogTitle: 'Schema.pdf' });
  });

  test('sends a readable content URI to a viewer on Android', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue('content://kvist/Schema.pdf');

    await openOnPlatform('android');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://kvist/Schema.pdf',
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('opens the share sheet on Android when no app can view the type', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    const file = await openOnPlatform('android');

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { dialogTitle: 'Schema.pdf' });
  });
});

describe('printPdf', () => {
  test('opens the system print dialog for the file', async () => {
    await expoPrinter.printPdf('file:///Schema.pdf');

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///Schema.pdf' });
  });

  test('resolves when the user closes the dialog', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(expoPrinter.printPdf('file:///Schema.pdf')).resolves.toBeUndefined();
  });
});
