import type { Criterion, Matrix } from '@kvist/contract/matrices';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useClassOverviewQuery } from '../../hooks/matrices';
import { useOpenScreen } from '../../hooks/navigation';

interface ClassOverviewProps {
  matrix: Matrix;
  groupId: string;
}

/** For each criterion: the students at each level. Tapping a student starts an assessment. */
export function ClassOverview({
  matrix: { id: matrixId, criteria },
  groupId,
}: ClassOverviewProps): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const query = useClassOverviewQuery(matrixId, groupId);
  const { data: students = [] } = query;
  if (!query.data) return <QueryFallback query={query} />;
  if (students.length === 0) return <EmptyState icon={Users} title={t('students.empty')} />;

  function renderLevel(
    { id, levels }: Criterion,
    levelIndex: number | undefined
  ): ReactElement | null {
    const levelStudents = students.filter(({ marks }) => marks[id] === levelIndex);
    if (levelIndex === undefined && levelStudents.length === 0) return null;
    const label =
      levelIndex === undefined
        ? t('matrices.notAssessed')
        : `${t('matrices.level', { number: levelIndex + 1 })}: ${levels[levelIndex]}`;
    return (
      <View key={label} className="gap-2 p-3.5">
        <View className="flex-row justify-between gap-3">
          <AppText variant="small" className="shrink">
            {label}
          </AppText>
          <AppText variant="label">{levelStudents.length}</AppText>
        </View>
        {levelIndex !== undefined && (
          <ProgressBar label={label} fraction={levelStudents.length / students.length} />
        )}
        {levelStudents.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {levelStudents.map(student => (
              <Chip
                key={student.id}
                role="button"
                label={student.displayName}
                onPress={() =>
                  openScreen('AssessmentEditor', { groupId, matrixId, studentId: student.id })
                }
              />
            ))}
          </View>
        )}
      </View>
    );
  }

  return criteria.map(criterion => (
    <Section
      key={criterion.id}
      title={criterion.text}
      action={{
        label: t('assessments.assessClass'),
        onPress: () =>
          openScreen('ClassAssessmentEditor', { groupId, matrixId, criterionId: criterion.id }),
      }}
    >
      <RowGroup>
        {criterion.levels.map((_, levelIndex) => renderLevel(criterion, levelIndex))}
        {renderLevel(criterion, undefined)}
      </RowGroup>
    </Section>
  ));
}
