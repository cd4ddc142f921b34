import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlogListPane } from './BlogListPane';
import { BlogPostDetail } from './BlogPostDetail';
import { SplitView } from '../../components/layout/SplitView';
import type { ScreenProps } from '../../types/navigation';

export function BlogScreen({ route }: ScreenProps<'Blog'>): ReactElement {
  const { t } = useTranslation();
  const selectedId = route.params?.selectedId;
  return (
    <SplitView
      detail={selectedId && <BlogPostDetail key={selectedId} postId={selectedId} />}
      placeholder={{
        icon: Images,
        title: t('blog.selectPost'),
        message: t('blog.selectPostMessage'),
      }}
    >
      <BlogListPane selectedId={selectedId} />
    </SplitView>
  );
}
