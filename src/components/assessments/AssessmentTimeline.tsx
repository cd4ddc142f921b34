import type { Progress } from '@kvist/contract/assessments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AssessmentCard } from './AssessmentCard';
import { useAssessmentsQuery } from '../../hooks/assessments';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Section } from '../ui/Section';

interface AssessmentTimelineProps {
  progress: Progress;
  /** By default every subject is shown. */
  subject?: string;
}

/** Starts with the assessments that `progress` embeds, and loads older ones on request. */
export function AssessmentTimeline({
  progress: { studentId, timeline },
  subject,
}: AssessmentTimelineProps): ReactElement {
  const { t } = useTranslation();
  const embeddedItems = timeline.items.filter(item => !subject || item.subject === subject);
  const [isExpanded, setIsExpanded] = useState(embeddedItems.length === 0);
  const query = useAssessmentsQuery({ studentId, subject }, isExpanded);
  const loadedItems = isExpanded ? query.data : undefined;
  const hasMore = loadedItems ? query.hasNextPage : timeline.nextCursor !== null;

  return (
    <Section title={t('progress.timeline')}>
      {(loadedItems ?? embeddedItems).map(assessment => (
        <AssessmentCard key={assessment.id} assessment={assessment} />
      ))}
      {loadedItems?.length === 0 && <AppText color="muted">{t('progress.empty')}</AppText>}
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      {hasMore && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={query.isFetching}
          onPress={loadedItems ? query.fetchNextPage : () => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
