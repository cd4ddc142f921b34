import { expect } from '@playwright/test';

import { tapControl } from '../../dev/automation/actions';
import { attachFiles, openEmptyPostEditor } from '../../dev/automation/attachments';
import { test } from '../support/e2e/test';

async function openDocument(page, file) {
  await openEmptyPostEditor(page);
  await attachFiles(page, file);
  await tapControl(page, /\d kB$/);
}

function buildFile(name, buffer) {
  return { name, buffer, mimeType: 'application/octet-stream' };
}

test('renders every page of a PDF', async ({ page }) => {
  await openDocument(page, 'dev/documents/welcome.pdf');

  await page.locator('.document-page').last().scrollIntoViewIfNeeded();

  await expect(page.locator('.document-page')).toContainText(['Så arbetar vi', 'En dag hos oss']);
});

test('decodes a scanned page in JPEG 2000', async ({ page }) => {
  await openDocument(page, 'tests/support/files/teal-jpeg2000.pdf');

  const pixel = await page
    .locator('.document-page canvas')
    .evaluate(canvas => [...canvas.getContext('2d').getImageData(50, 50, 1, 1).data]);

  expect(pixel).toEqual([0, 128, 128, 255]);
});

test('zooms a PDF by pinch', async ({ page }) => {
  await openDocument(page, 'dev/documents/welcome.pdf');
  const canvas = page.locator('.document-page:first-child canvas');
  const { x, y, width } = await canvas.boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const dispatchTouchEvent = (type, distance) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [0, distance].map(offset => ({ x: x + 50 + offset, y: y + 100 })),
    });

  await dispatchTouchEvent('touchStart', 100);
  await dispatchTouchEvent('touchMove', 200);

  await expect.poll(async () => (await canvas.boundingBox())?.width / width).toBeCloseTo(2, 1);
});

for (const [fileName, expectedText] of [
  ['packing-list.docx', 'Sittunderlag'],
  ['menu.xlsx', 'Böngryta'],
  ['guardian-meeting.pptx', 'Spara gärna kartonger'],
]) {
  test(`renders and prints ${fileName}`, async ({ page }) => {
    await openDocument(page, `dev/documents/${fileName}`);
    await expect(page.frameLocator('.document-frame').getByText(expectedText)).toBeVisible();

    await tapControl(page, 'Skriv ut');

    await expect(page.locator('#print-frame')).toHaveAttribute('srcdoc', new RegExp(expectedText));
  });
}

for (const [description, file, expectedMessage] of [
  ['an encrypted PDF', 'tests/support/files/encrypted.pdf', 'Filen är lösenordsskyddad'],
  [
    'an encrypted docx',
    buildFile('Brev.docx', Buffer.from('d0cf11e0a1b11ae1', 'hex')),
    'Filen är lösenordsskyddad',
  ],
  ['a damaged xlsx', buildFile('Lista.xlsx', Buffer.from('not a zip')), 'Filen verkar vara skadad'],
]) {
  test(`explains why ${description} is not shown`, async ({ page }) => {
    await openDocument(page, file);

    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

// The file has a javascript: link, and a font name that injects a script and <img src=/favicon.ico>.
test.describe('a docx with active content', () => {
  test.beforeEach(({ page }) => openDocument(page, 'tests/support/files/active-content.docx'));

  test('keeps its text and loses its scripts and links', async ({ page }) => {
    const frame = page.frameLocator('.document-frame');

    await expect(frame.getByText('Länktext')).toBeVisible();
    await expect(frame.locator('a, script, [onload]')).toHaveCount(0);
  });

  test('loads no image from a URL', async ({ page }) => {
    const image = page.frameLocator('.document-frame').locator('img');

    await expect(image).toHaveJSProperty('complete', true);
    await expect(image).toHaveJSProperty('naturalWidth', 0);
  });
});
