import { screen, waitFor } from '@testing-library/react-native';

import { getBody } from '../actors';
import { fillField, openTab, pressControl } from './renderApp';

export async function startPost(title) {
  await openTab('Blog');
  await pressControl('New post');
  await fillField('Title', title);
}

export async function capturePhotos(count) {
  for (let index = 0; index < count; index += 1) await pressControl('Capture');
}

export async function addGalleryPhotos() {
  await pressControl('Add');
  await pressControl('Choose from the gallery');
  await screen.findByLabelText('Edit photo 1');
}

/** Waits until `actor` can read exactly `count` posts, and returns them. */
export function waitForPosts(actor, count) {
  return waitFor(async () => {
    const { items } = await getBody(actor.get('/blog-posts'));
    expect(items).toHaveLength(count);
    return items;
  });
}
