import Images from 'lucide-react-native/icons/images';

import { BlogPostCard } from '../../../components/blog/BlogPostCard';
import { BlogPostRow } from '../../../components/blog/BlogPostRow';
import type { HomeSource } from '../homeSource';

export const blogHomeSource: HomeSource = {
  listShortcuts: ({ scope, t }) =>
    scope.role === 'preschoolTeacher' && scope.group
      ? [
          {
            title: t('unassignedMedia.shortTitle'),
            icon: Images,
            tone: 'warning',
            route: { name: 'UnassignedPhotos' },
          },
        ]
      : [],

  listNews: ({ scope, openLink }, feed) =>
    feed.blogPosts.map((post, index) => {
      const Post = scope.role === 'parent' && index === 0 ? BlogPostCard : BlogPostRow;
      return {
        sortAt: post.publishedAt ?? post.createdAt,
        element: (
          <Post
            key={post.id}
            post={post}
            onPress={() => openLink('Blog', { selectedId: post.id })}
          />
        ),
      };
    }),
};
