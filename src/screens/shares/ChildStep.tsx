import type { ReactElement } from 'react';

import { useShareTargets } from './useShareTargets';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Avatar } from '../../components/ui/Avatar';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useSchoolChildren } from '../../hooks/schoolChildren';

export function ChildStep(): ReactElement {
  const { openLogEntry } = useShareTargets();
  const children = useSchoolChildren();
  return (
    <ScrollContent>
      <RowGroup>
        {children.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            leading={<Avatar name={displayName} size="small" />}
            onPress={() => openLogEntry(id)}
          />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
