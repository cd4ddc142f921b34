import type { BlogPost } from '@kvist/contract/blog';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '../ui/Tag';

export function BlogPostTags({ post }: { post: BlogPost }): ReactElement | null {
  const { t } = useTranslation();
  const isDraft = post.status === 'draft';
  const restrictedCount = post.media.filter(media => media.restriction).length;
  if (!isDraft && !post.isUnread && restrictedCount === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5 pt-1">
      {post.isUnread && <Tag tone="primary" label={t('blog.unread')} />}
      {isDraft && <Tag label={t('blog.sharedDraft')} />}
      {restrictedCount > 0 && (
        <Tag
          icon={EyeOff}
          tone="warning"
          label={t('blog.restrictedCount', { count: restrictedCount })}
        />
      )}
    </View>
  );
}
