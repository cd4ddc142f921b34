import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildAccountsDetail } from './ChildAccountsDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useFormatters } from '../../hooks/format';
import { useSelectId } from '../../hooks/navigation';
import { useGroupMembersQuery } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function GroupMembersScreen({ route }: ScreenProps<'GroupMembers'>): ReactElement {
  const { t } = useTranslation();
  const { group, school } = useScope();
  const { formatList } = useFormatters();
  const selectId = useSelectId();
  const query = useGroupMembersQuery(group?.id);
  const members = query.data ?? [];
  const children = members
    .filter(({ role }) => role === 'child' || role === 'student')
    .map(child => ({
      ...child,
      guardians: members.filter(member => member.childIds.includes(child.id)),
    }));
  const selectedChild = children.find(child => child.id === route.params?.selectedId);

  return (
    <SplitView
      detail={
        selectedChild && (
          <ChildAccountsDetail child={selectedChild} guardians={selectedChild.guardians} />
        )
      }
      placeholder={{
        icon: Users,
        tone: 'secondary',
        title: t('people.selectPerson'),
        message: t('people.selectHint'),
      }}
    >
      <ScreenHeader title={t(`people.titles.${school.kind}`)} subtitle={group?.name} />
      <QueryList
        query={query}
        items={children}
        emptyState={{ icon: Users, tone: 'secondary', title: t('people.noChildren') }}
        renderItem={child => (
          <Card isSelected={child === selectedChild}>
            <ListRow
              title={child.displayName}
              subtitle={formatList(child.guardians.map(guardian => guardian.displayName))}
              leading={<Avatar name={child.displayName} />}
              isSelected={child === selectedChild}
              onPress={() => selectId(child.id)}
            />
          </Card>
        )}
      />
    </SplitView>
  );
}
