import type { RosterGroup } from '@kvist/contract/admin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupDetail } from './GroupDetail';
import { SchoolOverviewCard } from './SchoolOverviewCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Section } from '../../components/ui/Section';
import { useSelectId } from '../../hooks/navigation';
import { useRosterGroupsQuery, useSchoolOverviewQuery } from '../../hooks/roster';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function AdminGroupsScreen({ route }: ScreenProps<'AdminGroups'>): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const selectId = useSelectId();
  const groupsQuery = useRosterGroupsQuery();
  const overviewQuery = useSchoolOverviewQuery();
  const selectedId = route.params?.selectedId;
  const hint = { icon: Users, tone: 'secondary', message: t('admin.readOnlyHint') } as const;

  function refetchBothQueries(): ReturnType<typeof groupsQuery.refetch> {
    void overviewQuery.refetch();
    return groupsQuery.refetch();
  }

  function renderGroup(group: RosterGroup, index: number): ReactElement {
    const counts = [
      t(`admin.childCount.${school.kind}`, { count: group.childCount }),
      t('admin.staffCount', { count: group.staffCount }),
    ];
    const card = (
      <Card isSelected={group.id === selectedId}>
        <ListRow
          title={group.name}
          subtitle={counts.join(' · ')}
          leading={<IconTile icon={Users} tone="secondary" />}
          isSelected={group.id === selectedId}
          onPress={() => selectId(group.id)}
        />
      </Card>
    );
    const previousDepartment = groupsQuery.data?.[index - 1]?.department ?? null;
    if (group.department === previousDepartment) return card;
    return <Section title={group.department ?? t('admin.noDepartment')}>{card}</Section>;
  }

  return (
    <SplitView
      detail={selectedId && <GroupDetail key={selectedId} id={selectedId} />}
      placeholder={{ ...hint, title: t('admin.selectGroup') }}
    >
      <ScreenHeader title={t('people.groups')} />
      <QueryList
        query={{ ...groupsQuery, refetch: refetchBothQueries }}
        items={groupsQuery.data}
        header={overviewQuery.data && <SchoolOverviewCard overview={overviewQuery.data} />}
        emptyState={{ ...hint, title: t('people.noGroups') }}
        renderItem={renderGroup}
      />
    </SplitView>
  );
}
