import type { LogEntry } from '@kvist/contract/learningLog';
import { isRichTextEmpty } from '@kvist/contract/richText';
import { compact, uniq } from 'es-toolkit/array';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalNotice } from './ApprovalNotice';
import { LogEntryMenu } from './LogEntryMenu';
import { LogReaders } from './LogReaders';
import { CommentSection } from '../../components/comments/CommentSection';
import { GoalList } from '../../components/goals/GoalList';
import type { HeaderBarProps } from '../../components/layout/HeaderBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ChildQuote, StaffNote } from '../../components/learningLog/LogEntryNotes';
import { LogEntryTags } from '../../components/learningLog/LogEntryTags';
import { MediaGallery } from '../../components/media/MediaGallery';
import { PlanLinkCard } from '../../components/plans/PlanLinkCard';
import { RichTextView } from '../../components/richText/RichTextView';
import { PendingRecordList } from '../../components/sync/PendingRecordList';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useFormatters } from '../../hooks/format';
import { useLogEntryQuery } from '../../hooks/logEntries';
import { useUserRuntime } from '../../hooks/runtime';
import { usePendingRecords } from '../../hooks/syncQueue';

function LogEntryContent({
  entry,
  isPresented,
  onDeleted,
}: {
  entry: LogEntry;
  isPresented: boolean;
  onDeleted: () => void;
}): ReactElement {
  const { id, body, perChildNote } = entry;
  const pendingEdits = usePendingRecords('logEntry').filter(record => record.id === id);
  const hasBody = !isRichTextEmpty(body);
  return (
    <>
      <PendingRecordList records={pendingEdits} />
      <LogEntryTags entry={entry} />
      {entry.isAwaitingApproval && pendingEdits.length === 0 && (
        <ApprovalNotice entry={entry} onDeleted={onDeleted} />
      )}
      {hasBody || perChildNote ? (
        <Card className="gap-2 p-4">
          {hasBody && <RichTextView document={body} />}
          {perChildNote ? <AppText>{perChildNote}</AppText> : null}
        </Card>
      ) : null}
      <ChildQuote text={entry.childQuote} />
      <MediaGallery media={entry.media} />
      <PlanLinkCard link={entry} />
      <GoalList goals={entry.goals} />
      {!isPresented && <StaffNote text={entry.staffNote} />}
      {!isPresented && entry.status === 'published' && !entry.isAwaitingApproval && (
        <>
          <LogReaders ownerName={entry.ownerName} />
          <CommentSection
            parent={{ parentType: 'log', parentId: id }}
            parentRoute={{ name: 'LogEntry', params: { selectedId: id } }}
          />
        </>
      )}
    </>
  );
}

interface LogEntryDetailProps {
  entryId: string;
  /** `DetailHeader` in a split view, `ScreenHeader` on a screen of its own. */
  Header: ComponentType<Omit<HeaderBarProps, 'onBack'>>;
  /** The entry as the family sees it, when staff are showing them the screen. */
  presentedEntry?: LogEntry;
  onDeleted: () => void;
}

export function LogEntryDetail({
  entryId,
  Header,
  presentedEntry,
  onDeleted,
}: LogEntryDetailProps): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { formatDay } = useFormatters();
  const isPresented = presentedEntry !== undefined;
  const query = useLogEntryQuery(entryId, !isPresented);
  const entry = presentedEntry ?? query.data;
  const details = entry
    ? [
        entry.ownerName,
        formatDay(entry.occurredOn),
        entry.authorName,
        entry.editedAt && t('common.edited'),
      ]
    : [];
  return (
    <>
      <Header
        title={entry?.title || t('learningLog.untitled')}
        subtitle={uniq(compact(details)).join(' · ')}
      >
        {entry && !isPresented && <LogEntryMenu entry={entry} onDeleted={onDeleted} />}
      </Header>
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {entry ? (
          <LogEntryContent entry={entry} isPresented={isPresented} onDeleted={onDeleted} />
        ) : (
          <QueryFallback query={query} skeletonShape="photoCards" />
        )}
      </ScrollContent>
    </>
  );
}
