import type { BlogPost, BlogPostForm } from '@kvist/contract/blog';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlogPostCard } from '../../components/blog/BlogPostCard';
import { BlogPostRow } from '../../components/blog/BlogPostRow';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryList } from '../../components/ui/QueryList';
import { useBlogPostsQuery, type BlogPostFilter } from '../../hooks/blogPosts';
import { useIsTablet } from '../../hooks/layout';
import { useSelectId } from '../../hooks/navigation';
import { useRestoreRecordMutation } from '../../hooks/recordDeletion';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { mergePendingRecords } from '../../utils/pendingRecords';

interface BlogPostListProps {
  filter: BlogPostFilter;
  selectedId: string | undefined;
  /** Undefined for users who cannot write posts. */
  onCreate: (() => void) | undefined;
}

export function BlogPostList({ filter, selectedId, onCreate }: BlogPostListProps): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const isTablet = useIsTablet();
  const selectId = useSelectId();
  const query = useBlogPostsQuery(filter);
  const restoreMutation = useRestoreRecordMutation('blog');
  const pendingPosts = usePendingRecords<BlogPostForm>('blogPost').filter(
    ({ draft }) => draft.values.groupId === group?.id
  );
  const { items, pending } = mergePendingRecords(query.data, pendingPosts);

  function getEmptyState(): EmptyStateProps | undefined {
    if (pending.length > 0) return undefined;
    if (filter.month || filter.status) return { icon: Images, title: t('blog.noMatches') };
    if (!onCreate)
      return { icon: Images, title: t('blog.empty'), message: t('blog.emptyForGuardian') };
    return {
      icon: Images,
      title: t('blog.empty'),
      message: t('blog.emptyForStaff'),
      action: { label: t('blog.createPost'), icon: Plus, onPress: onCreate },
    };
  }

  function renderPost(post: BlogPost): ReactElement {
    if (post.deletedAt) {
      return (
        <BlogPostRow
          post={post}
          trailing={
            <IconButton
              icon={Undo2}
              variant="tinted"
              label={t('common.restore')}
              onPress={() => restoreMutation.mutate({ id: post.id, applyToCopies: true })}
            />
          }
        />
      );
    }
    const openPost = (): void => selectId(post.id);
    return isTablet ? (
      <BlogPostRow post={post} isSelected={post.id === selectedId} onPress={openPost} />
    ) : (
      <BlogPostCard post={post} onPress={openPost} />
    );
  }

  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderPost}
      header={<PendingRecordList records={pending} />}
      emptyState={getEmptyState()}
      skeletonShape={isTablet ? 'rows' : 'photoCards'}
    />
  );
}
