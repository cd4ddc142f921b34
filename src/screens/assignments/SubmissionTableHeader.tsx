import type { Assignment } from '@kvist/contract/assignments';
import type { SubmissionTableRow } from '@kvist/contract/submissions';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmissionCountsBar } from './SubmissionCountsBar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { useRemindMutation } from '../../hooks/assignments';
import { useSelectId } from '../../hooks/navigation';
import {
  matchesFilter,
  SUBMISSION_FILTERS,
  type SubmissionFilter,
} from '../../utils/submissionStatus';

interface SubmissionTableHeaderProps {
  assignment: Assignment;
  students: SubmissionTableRow[];
  filter: SubmissionFilter;
  onFilterChange: (filter: SubmissionFilter) => void;
}

export function SubmissionTableHeader({
  assignment,
  students,
  filter,
  onFilterChange,
}: SubmissionTableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const selectId = useSelectId();
  const remindMutation = useRemindMutation(assignment.id);
  const countStudents = (key: SubmissionFilter): number =>
    students.filter(row => matchesFilter(row, key)).length;
  const counts = {
    assessed: countStudents('assessed'),
    submitted: countStudents('submitted'),
    missing: countStudents('missing'),
  };
  const canRemind =
    assignment.status === 'published' &&
    students.some(row => matchesFilter(row, 'missing') && (assignment.allowLate || !row.isPastDue));

  return (
    <View className="gap-3 pb-3">
      <Card className="px-3.5 pt-1.5">
        <SubmissionCountsBar counts={counts} />
        <View className="-mx-1 flex-row flex-wrap justify-between gap-x-3">
          <Button
            variant="text"
            size="small"
            icon={FileText}
            label={t('assignments.instructions')}
            onPress={() => selectId(assignment.id)}
          />
          {canRemind && (
            <Button
              variant="text"
              size="small"
              icon={BellRing}
              label={t('submissions.remind')}
              isLoading={remindMutation.isPending}
              onPress={remindMutation.mutate}
            />
          )}
        </View>
      </Card>
      <ChipRow>
        {SUBMISSION_FILTERS.map(key => (
          <Chip
            key={key}
            label={t(`submissions.filters.${key}`)}
            isSelected={key === filter}
            onPress={() => onFilterChange(key)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
