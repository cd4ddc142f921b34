import { getBody } from '../actors';
import { createFixture } from './appServer';
import { openTab, pressControl, renderSignedInApp } from './renderApp';
import { insertBlogPost } from '../factories/blog';
import { postMedia } from '../factories/media';

export async function openDocumentPost() {
  await openTab('Blog');
  await pressControl(/Inför mötet/);
}

/** Publishes a post with one document, and opens the post as a guardian. */
export async function renderDocumentPost(fileName, content, signInOptions = {}) {
  const fixture = await createFixture();
  const media = await getBody(postMedia(fixture.teacher, content, { fileName, source: 'file' }));
  const post = await insertBlogPost(fixture, { title: 'Inför mötet', mediaIds: [media.id] });
  const device = await renderSignedInApp(fixture.guardian, signInOptions);
  await openDocumentPost();
  return { fixture, media, post, device };
}
