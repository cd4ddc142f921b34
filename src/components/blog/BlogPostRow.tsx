import type { BlogPost } from '@kvist/contract/blog';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlogPostTags } from './BlogPostTags';
import { useBlogPostText } from '../../hooks/blogPostText';
import { isImage } from '../../utils/attachments';
import { Photo } from '../media/Photo';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface BlogPostRowProps extends Pick<ListRowProps, 'isSelected' | 'onPress' | 'trailing'> {
  post: BlogPost;
}

/** The compact form of a post, for Home and a tablet's list pane. */
export function BlogPostRow({
  post,
  trailing = null,
  ...rowProps
}: BlogPostRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, time } = useBlogPostText(post);
  const photo = post.media.find(isImage);
  return (
    <Card isSelected={rowProps.isSelected}>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={
          post.commentCount > 0
            ? `${time}\n${t('comments.count', { count: post.commentCount })}`
            : time
        }
        trailing={trailing}
        leading={
          photo ? (
            <Photo photo={photo} className="h-[76px] w-[76px] rounded-[10px]" />
          ) : (
            <View className="h-[76px] w-[76px] items-center justify-center rounded-[10px] bg-secondary-tint">
              <Icon icon={Newspaper} color="secondary" size={28} />
            </View>
          )
        }
      >
        <BlogPostTags post={post} />
      </ListRow>
    </Card>
  );
}
