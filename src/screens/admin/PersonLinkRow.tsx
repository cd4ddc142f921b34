import type { ReactElement } from 'react';

import { Avatar } from '../../components/ui/Avatar';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { useOpenLink } from '../../hooks/navigation';

interface PersonLinkRowProps extends Pick<ListRowProps, 'subtitle' | 'children'> {
  person: { id: string; displayName: string };
}

export function PersonLinkRow({ person, ...rowProps }: PersonLinkRowProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListRow
      {...rowProps}
      title={person.displayName}
      leading={<Avatar name={person.displayName} />}
      onPress={() => openLink('AdminPeople', { selectedId: person.id })}
    />
  );
}
