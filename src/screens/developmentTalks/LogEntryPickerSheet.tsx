import { MAX_TALK_LOG_ENTRY_COUNT, type DevelopmentTalk } from '@kvist/contract/developmentTalks';
import type { LogEntry } from '@kvist/contract/learningLog';
import { extractPlainText } from '@kvist/contract/richText';
import { compact } from 'es-toolkit/array';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitFooter } from './SubmitFooter';
import { Photo } from '../../components/media/Photo';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { FieldError } from '../../components/ui/FieldError';
import { IconTile } from '../../components/ui/IconTile';
import { QueryList } from '../../components/ui/QueryList';
import { Sheet } from '../../components/ui/Sheet';
import { useUpdateTalkMutation } from '../../hooks/developmentTalks';
import { useFormatters } from '../../hooks/format';
import { useLogEntriesQuery } from '../../hooks/logEntries';
import { toggleItem } from '../../utils/arrays';
import { isImage } from '../../utils/attachments';

const MAX_EXCERPT_LENGTH = 80;

interface LogEntryPickerSheetProps {
  talk: DevelopmentTalk;
  initialIds: string[];
  onClose: () => void;
}

export function LogEntryPickerSheet({
  talk,
  initialIds,
  onClose,
}: LogEntryPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useLogEntriesQuery({ ownerUserId: talk.studentId, status: 'published' });
  const mutation = useUpdateTalkMutation(talk, onClose);
  const [logEntryIds, setLogEntryIds] = useState(initialIds);
  const hasTooMany = logEntryIds.length > MAX_TALK_LOG_ENTRY_COUNT;

  function renderEntry({ id, title, body, media, occurredOn, authorName }: LogEntry): ReactElement {
    const photo = media.find(isImage);
    const excerpt = extractPlainText(body).trim().slice(0, MAX_EXCERPT_LENGTH);
    return (
      <Card>
        <ChoiceRow
          role="checkbox"
          title={title || excerpt || t('talks.logEntries')}
          subtitle={compact([formatDay(occurredOn), authorName]).join(' · ')}
          leading={
            photo ? (
              <Photo photo={photo} className="h-11 w-11 rounded-control" />
            ) : (
              <IconTile icon={Sprout} tone="success" />
            )
          }
          isChecked={logEntryIds.includes(id)}
          onPress={() => setLogEntryIds(ids => toggleItem(ids, id))}
        />
      </Card>
    );
  }

  const footer = (
    <>
      {hasTooMany && (
        <FieldError message={t('talks.tooManyLogEntries', { maximum: MAX_TALK_LOG_ENTRY_COUNT })} />
      )}
      <SubmitFooter
        label={t('common.save')}
        mutation={mutation}
        isDisabled={hasTooMany}
        onSubmit={() => mutation.mutate({ logEntryIds })}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      layout="list"
      title={t('talks.selectLogEntries')}
      onClose={onClose}
      footer={footer}
    >
      <QueryList
        query={query}
        items={query.data}
        renderItem={renderEntry}
        emptyState={{ icon: Sprout, tone: 'success', title: t('talks.emptyLog') }}
      />
    </Sheet>
  );
}
