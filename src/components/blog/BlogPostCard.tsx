import type { BlogPost } from '@kvist/contract/blog';
import { extractPlainText } from '@kvist/contract/richText';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BlogPostMenu } from './BlogPostMenu';
import { BlogPostTags } from './BlogPostTags';
import { useBlogPostText } from '../../hooks/blogPostText';
import { isImage } from '../../utils/attachments';
import { AreaTags } from '../goals/AreaTags';
import { PhotoMosaic } from '../media/PhotoMosaic';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const MAX_EXCERPT_LENGTH = 300;

function Statistic({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={icon} size={18} />
      <AppText variant="small" color="muted" className="shrink">
        {text}
      </AppText>
    </View>
  );
}

export function BlogPostCard({
  post,
  onPress,
}: {
  post: BlogPost;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { authorName, details } = useBlogPostText(post);
  const photos = post.media.filter(isImage);
  const documentCount = post.media.length - photos.length;
  const excerpt = extractPlainText(post.body).trim().slice(0, MAX_EXCERPT_LENGTH);

  return (
    <Card>
      <Pressable role="button" onPress={onPress} className="gap-3 p-3.5 active:opacity-70">
        <View className="flex-row items-center gap-3 pr-9">
          <Avatar name={authorName} />
          <View className="flex-1">
            <AppText variant="label">{authorName}</AppText>
            <AppText variant="caption" color="muted">
              {details}
            </AppText>
          </View>
        </View>
        <PhotoMosaic photos={photos} />
        <View className="gap-1">
          {post.title ? <AppText variant="heading">{post.title}</AppText> : null}
          {excerpt ? <AppText numberOfLines={3}>{excerpt}</AppText> : null}
          {post.goals.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5 pt-1">
              <AreaTags goals={post.goals} />
            </View>
          )}
          <BlogPostTags post={post} />
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Statistic
            icon={MessageCircle}
            text={t('comments.count', { count: post.commentCount })}
          />
          {documentCount > 0 && (
            <Statistic icon={Paperclip} text={t('media.fileCount', { count: documentCount })} />
          )}
          {post.audienceChildCount ? (
            <Statistic
              icon={Eye}
              text={t('readReceipts.summary', {
                readCount: post.readChildCount,
                count: post.audienceChildCount,
              })}
            />
          ) : null}
        </View>
      </Pressable>
      {post.canEdit && (
        <View className="absolute right-1.5 top-3.5">
          <BlogPostMenu post={post} />
        </View>
      )}
    </Card>
  );
}
