import { DEFAULT_PAGE_SIZE } from '@kvist/contract/limits';
import { uniqBy } from 'es-toolkit/array';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoTile } from '../../components/media/PhotoTile';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { Button } from '../../components/ui/Button';
import { QueryList } from '../../components/ui/QueryList';
import { useBlogPostsQuery, type BlogPostFilter } from '../../hooks/blogPosts';
import { useSelectId } from '../../hooks/navigation';
import { isImage } from '../../utils/attachments';

export function BlogPhotoGrid({ filter }: { filter: BlogPostFilter }): ReactElement {
  const { t } = useTranslation();
  const selectId = useSelectId();
  const query = useBlogPostsQuery(filter);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const { data: posts = [], fetchNextPage } = query;
  const photos = uniqBy(
    posts.flatMap(post => post.media.filter(isImage).map(photo => ({ ...photo, postId: post.id }))),
    photo => photo.id
  );

  // A page of posts without photos adds no rows, so scrolling would never ask for the next one.
  const lastPageHasPhotos = posts.slice(-DEFAULT_PAGE_SIZE).some(post => post.media.some(isImage));
  const needsNextPage =
    query.hasNextPage && query.fetchStatus === 'idle' && !query.isError && !lastPageHasPhotos;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function openPost(postId: string): void {
    setViewerIndex(undefined);
    selectId(postId);
  }

  return (
    <>
      <QueryList
        query={query}
        items={photos}
        columnCount={3}
        skeletonShape="photoCards"
        emptyState={{ icon: Images, title: t('blog.noPhotos') }}
        renderItem={(photo, index) => (
          <PhotoTile photo={photo} index={index} onPress={() => setViewerIndex(index)} />
        )}
      />
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
          renderAction={photo => (
            <Button
              variant="overlay"
              size="small"
              label={t('blog.showPost')}
              onPress={() => openPost(photo.postId)}
            />
          )}
        />
      )}
    </>
  );
}
