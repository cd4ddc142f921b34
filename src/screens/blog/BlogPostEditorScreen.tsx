import { blogPostSchema } from '@kvist/contract/blog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlogPostEditor } from './BlogPostEditor';
import { EditorFallback } from '../../components/sync/EditorFallback';
import { useBlogPostQuery } from '../../hooks/blogPosts';
import { useEditorRecord } from '../../hooks/editorRecord';
import type { ScreenProps } from '../../types/navigation';

export function BlogPostEditorScreen({
  route: { params },
}: ScreenProps<'BlogPostEditor'>): ReactElement {
  const { t } = useTranslation();
  const { recordId, needsRemoteRecord, baseRecord } = useEditorRecord(params, blogPostSchema);
  const query = useBlogPostQuery(recordId, needsRemoteRecord);
  if (needsRemoteRecord && !query.data)
    return <EditorFallback title={t('blog.editPost')} query={query} />;
  return <BlogPostEditor params={{ ...params, recordId }} post={query.data ?? baseRecord} />;
}
