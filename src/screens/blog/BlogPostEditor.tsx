import type { BlogPost } from '@kvist/contract/blog';
import { hasContent } from '@kvist/contract/documentation';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BlogPostOptions } from './BlogPostOptions';
import { BlogPostPreview } from './BlogPostPreview';
import { useBlogPostEditor, type BlogPostEditorActions } from './useBlogPostEditor';
import { AttachmentField } from '../../components/attachments/AttachmentField';
import { RichTextField } from '../../components/richText/RichTextField';
import { EditorScreen } from '../../components/sync/EditorScreen';
import { PublishButtons } from '../../components/sync/PublishButtons';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { FormTextField } from '../../components/ui/FormTextField';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { useAttachmentPicker } from '../../hooks/attachmentPicker';
import type { ScreenParams } from '../../types/navigation';

/** Hidden once the post has text, because only the photos would be kept. */
function SaveUnassignedButton({
  editor,
  submitAsUnassignedMedia,
}: BlogPostEditorActions): ReactElement | null {
  const { t } = useTranslation();
  const [title, body] = useWatch({ control: editor.form.control, name: ['title', 'body'] });
  if (hasContent({ title, body, attachmentCount: 0 })) return null;
  return (
    <Button
      variant="overlay"
      size="small"
      icon={Images}
      label={t('unassignedMedia.save')}
      onPress={submitAsUnassignedMedia}
      className="self-center"
    />
  );
}

interface BlogPostEditorProps {
  params: ScreenParams['BlogPostEditor'] & { recordId: string };
  /** The server's version, when the post exists there. */
  post: BlogPost | undefined;
}

export function BlogPostEditor({ params, post }: BlogPostEditorProps): ReactElement {
  const { t } = useTranslation();
  const actions = useBlogPostEditor(params, post);
  const { editor, submitPost } = actions;
  const picker = useAttachmentPicker(editor);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const isPublished = post?.status === 'published';

  const applyParams = useEffectEvent(() => {
    if (params.startsWithCamera) void picker.openCamera();
    if (params.initialAttachments) picker.addAttachments(params.initialAttachments);
  });
  useEffect(() => applyParams(), []);

  return (
    <EditorScreen
      editor={editor}
      title={t(post ? 'blog.editPost' : 'blog.newPost')}
      headerAction={
        <IconButton icon={Eye} label={t('blog.preview')} onPress={() => setIsPreviewOpen(true)} />
      }
      footer={<PublishButtons isPublished={isPublished} onSubmit={submitPost} />}
    >
      <AttachmentField
        picker={picker}
        cameraAction={params.startsWithCamera && <SaveUnassignedButton {...actions} />}
      />
      <Card className="px-3.5 pt-1">
        <FormTextField
          control={editor.form.control}
          name="title"
          label={t('common.title')}
          variant="title"
        />
        <RichTextField
          editor={editor}
          name="body"
          label={t('common.text')}
          placeholder={t('blog.bodyPlaceholder')}
        />
      </Card>
      <BlogPostOptions control={editor.form.control} post={post} />
      <Sheet
        title={t('blog.previewTitle')}
        isOpen={isPreviewOpen}
        onClose={() => setIsPreviewOpen(false)}
      >
        <BlogPostPreview editor={editor} />
      </Sheet>
    </EditorScreen>
  );
}
