import { commentFormSchema, type Comment, type CommentParent } from '@kvist/contract/comments';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMMENTS_PATH } from '../../hooks/comments';
import { useDraftEditor } from '../../hooks/draftEditor';
import { buildRecordRequest } from '../../services/sync/drafts';
import type { ScreenRoute } from '../../types/navigation';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';

interface CommentComposerProps {
  commentId: string;
  parent: CommentParent;
  parentRoute: ScreenRoute;
  /** The comment being edited; undefined for a new one. */
  comment?: Comment;
  onFinish: () => void;
}

export function CommentComposer({
  commentId,
  parent,
  parentRoute,
  comment,
  onFinish,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const editor = useDraftEditor({
    recordId: commentId,
    kind: 'comment',
    editorRoute: parentRoute,
    schema: commentFormSchema,
    initial: { values: { ...parent, body: comment?.body ?? '' }, record: comment },
    getSummary: values => values.body,
  });

  async function submitComment(): Promise<void> {
    const isQueued = await editor.submit({
      isDequeuedForEdit: true,
      buildRequest: ({ id, values, baseVersion }) =>
        buildRecordRequest(COMMENTS_PATH, { id, ...values }, baseVersion),
    });
    if (isQueued) onFinish();
  }

  return (
    <View className="flex-row items-start gap-2">
      {comment && (
        <IconButton
          icon={X}
          variant="surface"
          label={t('common.cancel')}
          onPress={() => editor.discard().then(onFinish)}
        />
      )}
      <FormTextField
        control={editor.form.control}
        name="body"
        label={t('comments.write')}
        variant="compact"
        multiline
        autoFocus={comment !== undefined}
        className="flex-1"
      />
      <IconButton
        icon={Send}
        variant="primary"
        label={t(comment ? 'comments.save' : 'comments.send')}
        onPress={submitComment}
      />
    </View>
  );
}
