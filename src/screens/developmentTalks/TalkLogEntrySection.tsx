import type { DevelopmentTalk } from '@kvist/contract/developmentTalks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEntryPickerSheet } from './LogEntryPickerSheet';
import { LogEntryCard } from '../../components/learningLog/LogEntryCard';
import { AppText } from '../../components/ui/AppText';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { Section } from '../../components/ui/Section';
import { useTalkLogEntriesQuery } from '../../hooks/developmentTalks';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

interface TalkLogEntrySectionProps {
  talk: DevelopmentTalk;
  /** Hides the picker, which shows the log as staff see it. */
  isPresenting: boolean;
}

export function TalkLogEntrySection({
  talk,
  isPresenting,
}: TalkLogEntrySectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const openScreen = useOpenScreen();
  const { data: entries, error, refetch } = useTalkLogEntriesQuery(talk.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const canEdit = isStaff && !isPresenting && talk.status !== 'closed';
  if (!entries) return <ErrorNotice error={error} onRetry={refetch} />;
  if (entries.length === 0 && !canEdit) return null;

  return (
    <Section
      title={t('talks.logEntries')}
      action={
        canEdit ? { label: t('common.choose'), onPress: () => setIsPickerOpen(true) } : undefined
      }
    >
      {entries.length === 0 && (
        <AppText variant="small" color="muted">
          {t('talks.noLogEntries')}
        </AppText>
      )}
      {entries.map(entry => (
        <LogEntryCard
          key={entry.id}
          // Staff show this screen to the family during the talk.
          entry={{ ...entry, latestComment: null }}
          onPress={() =>
            openScreen('LogEntry', {
              selectedId: entry.id,
              presentedEntry: isStaff ? entry : undefined,
            })
          }
        />
      ))}
      {isPickerOpen && (
        <LogEntryPickerSheet
          talk={talk}
          initialIds={talk.logEntryIds}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
