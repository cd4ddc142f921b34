import Table from 'lucide-react-native/icons/table';

import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { getSubjectStyle } from '../../../theme/subjects';
import type { HomeSource } from '../homeSource';

export const assessmentHomeSource: HomeSource = {
  listShortcuts: ({ scope, t }) =>
    scope.role === 'teacher'
      ? [{ title: t('matrices.title'), icon: Table, tone: 'success', route: { name: 'Matrices' } }]
      : [],

  listNews: ({ t, formatters, openLink }, feed) =>
    feed.recentAssessments.map(({ id, subject, title, createdAt }) => ({
      sortAt: createdAt,
      element: (
        <Card key={id}>
          <ListRow
            title={title || subject}
            subtitle={`${t('assessments.title')} · ${formatters.formatDay(createdAt)}`}
            leading={<IconTile {...getSubjectStyle(subject)} />}
            onPress={() => openLink('Assessment', { selectedId: id })}
          />
        </Card>
      ),
    })),
};
