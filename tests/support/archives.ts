import JSZip from 'jszip';

/** `text` is everything readable in the ZIP, and `mediaIds` identifies the files that it holds. */
export async function readArchive(content) {
  const zip = await JSZip.loadAsync(content, { checkCRC32: true });
  const page = await zip.file('index.html').async('string');
  const json = await zip.file('data.json').async('string');
  const { pathByMediaId, ...sections } = JSON.parse(json);
  return {
    page,
    sections,
    text: page + json,
    filePaths: Object.keys(zip.files).filter(name => !['index.html', 'data.json'].includes(name)),
    mediaIds: Object.keys(pathByMediaId),
    readMedia: ({ id }) => zip.file(pathByMediaId[id]).async('nodebuffer'),
  };
}

export async function downloadLog(guardian, child) {
  const request = guardian.get(`/children/${child.id}/log-archive`).responseType('blob');
  return readArchive((await request.expect(200)).body);
}
