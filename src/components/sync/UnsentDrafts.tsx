import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftContent } from './DraftContent';
import { useAllPendingRecords, useDrafts } from '../../hooks/syncQueue';
import type { Draft } from '../../types/sync';
import { Section } from '../ui/Section';

/** The stored and queued drafts that match `filter`, for a screen that cannot open their editor. */
export function UnsentDrafts({
  filter,
}: {
  filter: (draft: Draft) => boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const queuedDrafts = useAllPendingRecords().map(record => record.draft);
  const drafts = uniqBy([...useDrafts(), ...queuedDrafts], draft => draft.id).filter(filter);
  if (drafts.length === 0) return null;
  return (
    <Section title={t('drafts.unsentContent')}>
      {drafts.map(draft => (
        <DraftContent key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
