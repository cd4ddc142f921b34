import type { LinkedGoal } from '@kvist/contract/goals';
import type { DocumentationCounts } from '@kvist/contract/planReports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useGoalText } from '../../hooks/goals';

interface GoalCountsCardProps {
  goals: LinkedGoal[];
  /** Undefined until loaded. The goals are then shown without counts. */
  counts: DocumentationCounts | undefined;
}

export function GoalCountsCard({ goals, counts }: GoalCountsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { getAreaName, getGoalLabel } = useGoalText();
  if (goals.length === 0) return null;
  return (
    <Card className="gap-3 p-4">
      <AppText role="heading" variant="heading">
        {t('plans.goalsAndEntries')}
      </AppText>
      {goals.map(goal => {
        const count = counts?.countByGoalId[goal.id] ?? 0;
        return (
          <View key={goal.id}>
            <View className="flex-row items-center gap-3">
              <AppText variant="label" className="flex-1">
                {getAreaName(goal)}
              </AppText>
              {counts && (
                <>
                  <View className="w-[30%]">
                    <ProgressBar
                      label={getGoalLabel(goal)}
                      fraction={count / Math.max(1, counts.documentationCount)}
                    />
                  </View>
                  <AppText variant="label" className="min-w-5 text-right">
                    {count}
                  </AppText>
                </>
              )}
            </View>
            <AppText variant="small" color="muted">
              {getGoalLabel(goal)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}
