import type { CommentForm, CommentParent } from '@kvist/contract/comments';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { useCommentsQuery } from '../../hooks/comments';
import { useLatestDraftId } from '../../hooks/draftActions';
import { usePendingRecords } from '../../hooks/syncQueue';
import type { ScreenRoute } from '../../types/navigation';
import { mergePendingRecords } from '../../utils/pendingRecords';
import { ExclusiveEditor } from '../sync/ExclusiveEditor';
import { PendingRecordCard } from '../sync/PendingRecordCard';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';

interface CommentSectionProps {
  parent: CommentParent;
  /** The screen that shows the parent; an unsent comment reopens there. */
  parentRoute: ScreenRoute;
}

function CommentsWithComposer({ parent, parentRoute }: CommentSectionProps): ReactElement {
  const { t } = useTranslation();
  const query = useCommentsQuery(parent);
  const pendingComments = usePendingRecords<CommentForm>('comment').filter(
    ({ draft }) => draft.values.parentId === parent.parentId
  );
  const { items: comments = [], pending } = mergePendingRecords(query.data, pendingComments);

  const [newCommentId, setNewCommentId] = useState(randomUUID);
  const [editedId, setEditedId] = useState<string>();
  const draftId = useLatestDraftId(
    ({ kind, values }) => kind === 'comment' && values.parentId === parent.parentId
  );
  const composerId = editedId ?? draftId ?? newCommentId;

  function resetComposer(): void {
    setEditedId(undefined);
    setNewCommentId(randomUUID());
  }

  return (
    <Section title={t('comments.title')}>
      {query.isLoading && <Spinner />}
      {!query.data && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {!query.data && query.isPaused && (
        <AppText color="muted">{t('states.offlineMessage')}</AppText>
      )}
      {query.data?.length === 0 && pending.length === 0 && (
        <AppText color="muted">{t('comments.empty')}</AppText>
      )}
      {comments.length > 0 && (
        <RowGroup>
          {comments.map(comment => (
            <CommentRow key={comment.id} comment={comment} onEdit={() => setEditedId(comment.id)} />
          ))}
        </RowGroup>
      )}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
      {pending.map(record => (
        <PendingRecordCard key={record.id} record={record} />
      ))}
      <CommentComposer
        key={composerId}
        commentId={composerId}
        comment={comments.find(({ id }) => id === composerId)}
        parent={parent}
        parentRoute={parentRoute}
        onFinish={resetComposer}
      />
    </Section>
  );
}

export function CommentSection(props: CommentSectionProps): ReactElement {
  return (
    <ExclusiveEditor draftKey={`comment ${props.parent.parentId}`}>
      <CommentsWithComposer {...props} />
    </ExclusiveEditor>
  );
}
