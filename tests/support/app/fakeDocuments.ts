import supertest from 'supertest';

/** Downloads from the test server into memory. `files` is the fake that holds drafts' files. */
export function createFakeDocuments(files) {
  const cachedContents = new Map();
  const getCachedUri = id => `file:///cache/documents/${id}`;

  return {
    findCachedDocument: async ({ id }) =>
      cachedContents.has(getCachedUri(id)) ? getCachedUri(id) : undefined,
    async downloadDocument({ id, url }) {
      const { body } = await supertest(url).get('').responseType('blob').expect(200);
      cachedContents.set(getCachedUri(id), body);
      return getCachedUri(id);
    },
    async readBase64(uri) {
      const content =
        cachedContents.get(uri) ?? files.contents.get(uri.replace(files.documentDirectory, ''));
      return content.toString('base64');
    },
    openInAnotherApp: jest.fn(async () => {}),
    shareTextFile: jest.fn(),
    shareRemoteFile: jest.fn(async () => {}),
    readPhotoDataUri: jest.fn(async ({ id }) => `data:image/jpeg;base64,${id}`),
    clearCache: jest.fn(async () => cachedContents.clear()),
  };
}
