import type { Goal } from '@kvist/contract/goals';
import { compact, uniqBy } from 'es-toolkit/array';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoalText } from '../../hooks/goals';
import { toggleItem } from '../../utils/arrays';
import { listRecentGoals, searchGoals } from '../../utils/goals';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChoiceRow } from '../ui/ChoiceRow';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { VirtualList } from '../ui/VirtualList';

interface GoalPickerProps {
  goals: Goal[];
  selectedIds: string[];
  onChange: (goalIds: string[]) => void;
}

interface GoalRow {
  key: string;
  goal: Goal;
  /** Set on the first row of a group. */
  heading?: string;
}

function toGoalRows(heading: string, goals: Goal[]): GoalRow[] {
  return goals.map((goal, index) => ({
    key: `${heading} ${goal.id}`,
    goal,
    heading: index === 0 ? heading : undefined,
  }));
}

/** A searchable checklist, grouped by area, with the recently used goals first. */
export function GoalPicker({ goals, selectedIds, onChange }: GoalPickerProps): ReactElement {
  const { t } = useTranslation();
  const { getAreaName, getGoalLabel } = useGoalText();
  const [searchText, setSearchText] = useState('');
  const matches = searchGoals(goals, searchText);
  const rows = [
    ...toGoalRows(t('goals.recent'), searchText ? [] : listRecentGoals(goals)),
    ...uniqBy(matches, goal => goal.area).flatMap(firstGoal =>
      toGoalRows(
        getAreaName(firstGoal),
        matches.filter(goal => goal.area === firstGoal.area)
      )
    ),
  ];

  function renderRow({ goal, heading }: GoalRow): ReactElement {
    const { id, section, isLocal } = goal;
    const details = [section && t('goals.section', { section }), isLocal && t('goals.local')];
    return (
      <View className="gap-2 px-4 pb-2">
        {heading ? <Section title={heading} /> : null}
        <Card>
          <ChoiceRow
            role="checkbox"
            title={getGoalLabel(goal)}
            subtitle={compact(details).join(' · ')}
            isChecked={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        </Card>
      </View>
    );
  }

  return (
    <>
      <TextField
        variant="compact"
        icon={Search}
        label={t('goals.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="px-4 pb-2"
      />
      <VirtualList
        data={rows}
        keyExtractor={row => row.key}
        renderItem={({ item }) => renderRow(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          goals.some(goal => goal.isSummary) ? (
            <AppText variant="small" color="muted" className="px-4 pb-1">
              {t('goals.summaryNotice')}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState icon={Target} title={t('goals.empty')} message={t('goals.emptyMessage')} />
        }
      />
    </>
  );
}
