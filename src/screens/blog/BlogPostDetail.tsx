import type { BlogPost } from '@kvist/contract/blog';
import { isRichTextEmpty } from '@kvist/contract/richText';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlogPostMenu } from '../../components/blog/BlogPostMenu';
import { CommentSection } from '../../components/comments/CommentSection';
import { GoalList } from '../../components/goals/GoalList';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MediaGallery } from '../../components/media/MediaGallery';
import { ReadReceiptsRow } from '../../components/people/ReadReceiptsRow';
import { PlanLinkCard } from '../../components/plans/PlanLinkCard';
import { RichTextView } from '../../components/richText/RichTextView';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { BLOG_POSTS_PATH, useBlogPostQuery } from '../../hooks/blogPosts';
import { useBlogPostText } from '../../hooks/blogPostText';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useMarkRead } from '../../hooks/readReceipts';
import { useUserRuntime } from '../../hooks/runtime';
import { usePendingRecords } from '../../hooks/syncQueue';

function LoadedBlogPost({ post }: { post: BlogPost }): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { title, authorName, details } = useBlogPostText(post);
  const selectId = useSelectId();
  const openScreen = useOpenScreen();
  const { id, isUnread } = post;
  const pendingEdits = usePendingRecords('blogPost').filter(record => record.id === id);
  useMarkRead(`${BLOG_POSTS_PATH}/${id}`, isUnread);

  return (
    <>
      <DetailHeader title={title} subtitle={`${authorName} · ${details}`}>
        {post.canEdit && (
          <BlogPostMenu post={post} variant="surface" onDeleted={() => selectId(undefined)} />
        )}
      </DetailHeader>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        <PendingRecordList records={pendingEdits} />
        {post.status === 'draft' && (
          <Notice tone="primary" icon={Lock} message={t('blog.draftNotice')}>
            {post.canEdit && (
              <Button
                variant="outline"
                size="small"
                label={t('blog.continueDraft')}
                onPress={() => openScreen('BlogPostEditor', { recordId: id })}
              />
            )}
          </Notice>
        )}
        {!isRichTextEmpty(post.body) && (
          <Card className="p-4">
            <RichTextView document={post.body} />
          </Card>
        )}
        <MediaGallery media={post.media} />
        <PlanLinkCard link={post} />
        <GoalList goals={post.goals} />
        <ReadReceiptsRow collectionPath={BLOG_POSTS_PATH} record={post} />
        {post.status === 'published' && (
          <CommentSection
            parent={{ parentType: 'blog', parentId: id }}
            parentRoute={{ name: 'Blog', params: { selectedId: id } }}
          />
        )}
      </ScrollContent>
    </>
  );
}

export function BlogPostDetail({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useBlogPostQuery(postId);
  if (query.data) return <LoadedBlogPost post={query.data} />;
  return (
    <>
      <DetailHeader title={t('draftKinds.blogPost')} />
      <ScrollContent>
        <QueryFallback query={query} skeletonShape="photoCards" />
      </ScrollContent>
    </>
  );
}
