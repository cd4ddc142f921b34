import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import { getBody } from '../support/actors';
import { createImage, insertPhoto, PDF_CONTENT, postMedia } from '../support/factories/media';
import { createFixture } from '../support/server/fixture';
import { server } from '../support/server/testServer';

let teacher, guardian;

beforeEach(async () => {
  ({ teacher, guardian } = await createFixture());
});

async function downloadContent(url) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function uploadImage(image) {
  return getBody(postMedia(teacher, await image.toBuffer()));
}

test('turns a photo upright according to its EXIF orientation', async () => {
  const media = await uploadImage(
    createImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 }).jpeg()
  );

  expect(await sharp(await downloadContent(media.url)).metadata()).toMatchObject({
    width: 30,
    height: 40,
  });
});

test.each(['url', 'thumbnailUrl'])('serves %s without EXIF or GPS data', async urlField => {
  const media = await uploadImage(
    createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 19/1 0/1' } })
      .jpeg()
  );

  expect((await sharp(await downloadContent(media[urlField])).metadata()).exif).toBeUndefined();
});

test('limits the long edge to 2048 px', async () => {
  const media = await uploadImage(createImage({ width: 4096, height: 1024 }).jpeg());

  expect(media).toMatchObject({ width: 2048, height: 512 });
});

test('turns transparent pixels white', async () => {
  const media = await uploadImage(createImage({ background: 'transparent' }).png());

  const [red] = await sharp(await downloadContent(media.url))
    .raw()
    .toBuffer();

  expect(red).toBe(255);
});

test('detects the type from the content', async () => {
  const media = await getBody(postMedia(teacher, PDF_CONTENT, { fileName: 'foto.jpg' }));

  expect(media).toMatchObject({ kind: 'document', mime: 'application/pdf' });
});

test('keeps a Swedish file name in the download header', async () => {
  const media = await getBody(postMedia(teacher, PDF_CONTENT, { fileName: 'Läxa åk 6.pdf' }));

  const { headers } = await fetch(media.url);

  expect(headers.get('Content-Disposition')).toContain(
    "filename*=UTF-8''L%C3%A4xa%20%C3%A5k%206.pdf"
  );
});

test.each([
  ['sida.html', '<!doctype html><script>alert(1)</script>'],
  ['bild.svg', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
])('serves %s as an attachment', async (fileName, content) => {
  const media = await getBody(postMedia(teacher, Buffer.from(content), { fileName }));

  expect((await fetch(media.url)).headers.get('Content-Disposition')).toMatch(/^attachment/);
});

test.each([
  [MAX_ATTACHMENT_BYTES, 201],
  [MAX_ATTACHMENT_BYTES + 1, 413],
])('answers a file of %i bytes with %i', async (byteCount, expectedStatus) => {
  const response = await postMedia(teacher, Buffer.concat([PDF_CONTENT], byteCount), {
    fileName: 'stor.pdf',
  });

  expect(response.status).toBe(expectedStatus);
});

test('returns 413 for an image over 100 megapixels', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderIndex = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(10_001, frameHeaderIndex + 5);
  jpeg.writeUInt16BE(10_001, frameHeaderIndex + 7);

  expect((await postMedia(teacher, jpeg)).body.code).toBe('image_too_large');
});

test('returns 415 for a truncated image', async () => {
  const jpeg = await createImage({ width: 800, height: 600 }).jpeg().toBuffer();

  expect((await postMedia(teacher, jpeg.subarray(0, jpeg.length / 2))).status).toBe(415);
});

test('returns 200 and the first upload for a repeated id', async () => {
  const { id } = await insertPhoto(teacher);

  const response = await postMedia(teacher, PDF_CONTENT, { id });

  expect([response.status, response.body.kind]).toEqual([200, 'image']);
});

test("returns 409 for the id of another user's media", async () => {
  const { id } = await insertPhoto(teacher);

  expect((await postMedia(guardian, PDF_CONTENT, { id })).status).toBe(409);
});

test('refuses a signed URL after 15 minutes', async () => {
  const { url } = await insertPhoto(teacher);

  server.clock.advanceMinutes(15);

  expect((await fetch(url)).status).toBe(403);
});

test('refuses a signature that belongs to other media', async () => {
  const [ownPhoto, otherPhoto] = [await insertPhoto(guardian), await insertPhoto(teacher)];

  expect((await fetch(ownPhoto.url.replace(ownPhoto.id, otherPhoto.id))).status).toBe(403);
});
