import type { Assignment } from '@kvist/contract/assignments';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { getSubjectStyle } from '../../theme/subjects';

interface AssignmentRowProps extends Pick<
  ListRowProps,
  'isSelected' | 'onPress' | 'trailing' | 'children'
> {
  assignment: Assignment;
  /** Shown after the subject. */
  detail?: string;
}

export function AssignmentRow({
  assignment: { title, subject },
  detail,
  ...rowProps
}: AssignmentRowProps): ReactElement {
  return (
    <Card isSelected={rowProps.isSelected}>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={compact([subject, detail]).join(' · ')}
        leading={<IconTile {...getSubjectStyle(subject)} />}
      />
    </Card>
  );
}
