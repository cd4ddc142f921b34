import type { BlogPostForm } from '@kvist/contract/blog';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Photo } from '../../components/media/Photo';
import { RichTextView } from '../../components/richText/RichTextView';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Tag } from '../../components/ui/Tag';
import { useEditorAttachments, type DraftEditor } from '../../hooks/draftEditor';
import { useEditorPhotos } from '../../hooks/photoAudience';
import { isImage } from '../../utils/attachments';

/** The post as a family sees it when none of the restricted children is theirs. */
export function BlogPostPreview({ editor }: { editor: DraftEditor<BlogPostForm> }): ReactElement {
  const { t } = useTranslation();
  const [title, body] = useWatch({ control: editor.form.control, name: ['title', 'body'] });
  const documents = useEditorAttachments(editor).filter(attachment => !isImage(attachment));
  const editorPhotos = useEditorPhotos(editor);
  const visiblePhotos = editorPhotos.filter(({ audience }) => audience === 'allFamilies');
  const hiddenCount = editorPhotos.length - visiblePhotos.length;

  return (
    <>
      {hiddenCount > 0 && (
        <Notice icon={EyeOff} message={t('blog.previewHidden', { count: hiddenCount })} />
      )}
      <Card className="gap-3 p-4">
        {title ? <AppText variant="title">{title}</AppText> : null}
        <RichTextView document={body} />
        {visiblePhotos.map(({ photo }) => (
          <View key={photo.id} className="gap-1">
            <Photo photo={photo} className="aspect-[1.6] rounded-control" />
            {photo.caption ? (
              <AppText variant="small" color="muted">
                {photo.caption}
              </AppText>
            ) : null}
          </View>
        ))}
        {documents.map(({ id, fileName }) => (
          <Tag key={id} icon={Paperclip} label={fileName} />
        ))}
      </Card>
    </>
  );
}
