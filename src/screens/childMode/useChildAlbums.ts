import { blogPostPageSchema } from '@kvist/contract/blog';
import type { LogEntryForm } from '@kvist/contract/learningLog';
import type { Media } from '@kvist/contract/media';
import { extractPlainText } from '@kvist/contract/richText';
import { uniqBy } from 'es-toolkit/array';

import { useApiListQuery, type ListQueryResult } from '../../hooks/api';
import { BLOG_POSTS_PATH } from '../../hooks/blogPosts';
import { useLogEntriesQuery } from '../../hooks/logEntries';
import { useAllPendingRecords } from '../../hooks/syncQueue';
import type { Attachment } from '../../types/attachments';
import { isImage } from '../../utils/attachments';
import { logEntryValuesSchema } from '../../utils/logEntryValues';

/** A photo, or the text of an entry that has none. Text is plain, so that it holds no links. */
export interface ChildTile {
  id: string;
  text: string;
  photo?: Media | Attachment;
}

export interface ChildAlbum {
  query: ListQueryResult<unknown>;
  tiles: ChildTile[];
}

function toTiles(
  id: string,
  { title, body }: Pick<LogEntryForm, 'title' | 'body'>,
  media: (Media | Attachment)[]
): ChildTile[] {
  const text = title || extractPlainText(body).trim();
  const photos = media.filter(isImage);
  if (photos.length === 0) return text ? [{ id, text }] : [];
  return photos.map(photo => ({ id: photo.id, text, photo }));
}

/** The child's own log, unsent entries first, and the photos of the group and department. */
export function useChildAlbums(childId: string): Record<'own' | 'group', ChildAlbum> {
  const entriesQuery = useLogEntriesQuery({ ownerUserId: childId });
  const postsQuery = useApiListQuery({ path: BLOG_POSTS_PATH, schema: blogPostPageSchema });
  const pendingTiles = useAllPendingRecords()
    .filter(({ draft }) => draft.scope.childId === childId)
    .flatMap(({ id, draft }) =>
      toTiles(id, logEntryValuesSchema.parse(draft.values), draft.attachments)
    )
    .reverse();
  const entryTiles = (entriesQuery.data ?? []).flatMap(entry =>
    toTiles(entry.id, entry, entry.media)
  );
  const postTiles = (postsQuery.data ?? []).flatMap(post => toTiles(post.id, post, post.media));
  return {
    own: { query: entriesQuery, tiles: uniqBy([...pendingTiles, ...entryTiles], tile => tile.id) },
    group: {
      query: postsQuery,
      tiles: uniqBy(postTiles, tile => tile.id).filter(tile => tile.photo),
    },
  };
}
