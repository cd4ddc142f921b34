import { getBody } from '../actors';
import { createFixture } from './appServer';
import { openTab, pressControl, renderSignedInApp } from './renderApp';
import { insertBlogPost } from '../factories/blog';
import { postMedia } from '../factories/media';

export async function openDocumentPost() {
  await openTab('Blog');
  await pressControl(/Inför mötet/);
}

/** Publishes a post with one document, and opens it as a guardian who has read it. */
export async function renderDocumentPost(fileName, content, signInOptions = {}) {
  const fixture = await createFixture();
  const media = await getBody(postMedia(fixture.teacher, content, { fileName, source: 'file' }));
  const post = await insertBlogPost(fixture, { title: 'Inför mötet', mediaIds: [media.id] });
  await getBody(fixture.guardian.post(`/blog-posts/${post.id}/read`));
  const device = await renderSignedInApp(fixture.guardian, signInOptions);
  await openDocumentPost();
  return { fixture, media, post, device };
}
