import type { Comment } from '@kvist/contract/comments';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteCommentMutation } from '../../hooks/comments';
import { useFeedback } from '../../hooks/feedback';
import { useFormatters } from '../../hooks/format';
import { LinkifiedText } from '../richText/LinkifiedText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { MenuButton } from '../ui/MenuButton';

interface CommentRowProps {
  comment: Comment;
  onEdit: () => void;
}

export function CommentRow({ comment, onEdit }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { formatDayAndTime } = useFormatters();
  const deleteMutation = useDeleteCommentMutation();
  const authorName =
    comment.authorName ?? t(comment.isAuthorStaff ? 'comments.staff' : 'roles.parent');
  const details = [
    comment.isAuthorStaff && t('comments.staff'),
    formatDayAndTime(comment.createdAt),
    comment.editedAt && t('common.edited'),
  ];

  async function deleteComment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('comments.deleteQuestion'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(comment.id);
  }

  return (
    <View className="flex-row gap-3 py-3 pl-3.5 pr-2">
      <Avatar name={authorName} size="small" />
      <View className="flex-1">
        <AppText variant="label">{authorName}</AppText>
        <AppText variant="caption" color="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        <View className="pt-1">
          <LinkifiedText text={comment.body} />
        </View>
      </View>
      <MenuButton
        title={t('comments.by', { name: authorName })}
        actions={[
          comment.canEdit && { label: t('common.edit'), icon: Pencil, onPress: onEdit },
          comment.canDelete && {
            label: t('common.delete'),
            icon: Trash,
            tone: 'danger',
            onPress: deleteComment,
          },
        ]}
      />
    </View>
  );
}
