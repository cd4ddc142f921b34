import type { BlogPost } from '@kvist/contract/blog';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './format';

interface BlogPostText {
  title: string;
  authorName: string;
  time: string;
  /** Time, audience and the edited mark. */
  details: string;
}

export function useBlogPostText(post: BlogPost): BlogPostText {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const time = formatDayAndTime(post.publishedAt ?? post.createdAt);
  const audience = post.audience === 'department' ? t('blog.wholeDepartment') : post.groupName;
  return {
    title: post.title || t('blog.untitled', { groupName: post.groupName }),
    authorName: post.authorName ?? post.groupName,
    time,
    details: [time, audience, post.editedAt && t('common.edited')].filter(Boolean).join(' · '),
  };
}
