import Table from 'lucide-react-native/icons/table';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StudentDetail } from './StudentDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useGroupsQuery } from '../../hooks/people';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function StudentsScreen({ route }: ScreenProps<'Students'>): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const query = useGroupsQuery();
  const selectId = useSelectId();
  const openScreen = useOpenScreen();
  const selectedStudent = group?.children?.find(({ id }) => id === route.params?.selectedId);

  return (
    <SplitView
      detail={
        group &&
        selectedStudent && (
          <StudentDetail key={selectedStudent.id} student={selectedStudent} group={group} />
        )
      }
      placeholder={{
        icon: Users,
        title: t('students.select'),
        message: t('students.selectMessage'),
      }}
    >
      <ScreenHeader title={t('students.title')}>
        <IconButton
          icon={Table}
          variant="surface"
          label={t('matrices.title')}
          onPress={() => openScreen('Matrices')}
        />
      </ScreenHeader>
      <QueryList
        query={query}
        items={group?.children ?? []}
        emptyState={{
          icon: Users,
          title: t('students.empty'),
          message: t('students.emptyMessage'),
        }}
        renderItem={student => (
          <Card isSelected={student === selectedStudent}>
            <ListRow
              title={student.displayName}
              leading={<Avatar name={student.displayName} />}
              isSelected={student === selectedStudent}
              onPress={() => selectId(student.id)}
            />
          </Card>
        )}
      />
    </SplitView>
  );
}
