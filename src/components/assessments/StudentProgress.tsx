import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssessmentTimeline } from './AssessmentTimeline';
import { SubjectProgressCard } from './SubjectProgressCard';
import { useProgressQuery } from '../../hooks/assessments';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';

interface StudentProgressProps {
  studentId: string;
  selectedSubject?: string;
  /** Makes the subjects tappable. */
  onSelectSubject?: (subject: string) => void;
}

/** Loads and shows a student's latest levels and timeline. Place it in a scrolling parent. */
export function StudentProgress({
  studentId,
  selectedSubject,
  onSelectSubject,
}: StudentProgressProps): ReactElement {
  const { t } = useTranslation();
  const query = useProgressQuery(studentId);
  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.timeline.items.length === 0) {
    return (
      <EmptyState
        icon={ChartNoAxesColumnIncreasing}
        title={t('progress.empty')}
        message={t('progress.emptyMessage')}
      />
    );
  }
  return (
    <View className="gap-3">
      {query.data.subjects.map(progress => (
        <SubjectProgressCard
          key={progress.subject}
          progress={progress}
          isSelected={progress.subject === selectedSubject}
          onPress={onSelectSubject && (() => onSelectSubject(progress.subject))}
        />
      ))}
      <AssessmentTimeline key={studentId} progress={query.data} />
    </View>
  );
}
