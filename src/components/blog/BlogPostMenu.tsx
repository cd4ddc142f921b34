import type { BlogPost } from '@kvist/contract/blog';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlogPostText } from '../../hooks/blogPostText';
import { useOpenScreen } from '../../hooks/navigation';
import { useDeleteRecordMutation } from '../../hooks/recordDeletion';
import { MenuButton } from '../ui/MenuButton';

interface BlogPostMenuProps {
  post: BlogPost;
  variant?: 'plain' | 'surface';
  onDeleted?: () => void;
}

export function BlogPostMenu({ post, variant, onDeleted }: BlogPostMenuProps): ReactElement {
  const { t } = useTranslation();
  const { title } = useBlogPostText(post);
  const openScreen = useOpenScreen();
  const deleteMutation = useDeleteRecordMutation('blog');
  return (
    <MenuButton
      title={title}
      variant={variant}
      actions={[
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => openScreen('BlogPostEditor', { recordId: post.id }),
        },
        {
          label: t('common.delete'),
          icon: Trash,
          tone: 'danger',
          onPress: () => deleteMutation.mutate({ id: post.id }, { onSuccess: onDeleted }),
        },
        post.status === 'published' &&
          post.copyToLogs === true && {
            label: t('blog.deleteWithCopies'),
            icon: Trash,
            tone: 'danger',
            onPress: () =>
              deleteMutation.mutate({ id: post.id, applyToCopies: true }, { onSuccess: onDeleted }),
          },
      ]}
    />
  );
}
