import type { ReactElement } from 'react';

import { Avatar } from '../../components/ui/Avatar';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { useOpenScreen } from '../../hooks/navigation';

interface PersonLinkRowProps extends Pick<ListRowProps, 'subtitle' | 'children'> {
  person: { id: string; displayName: string };
}

/** Opens the person in the People tab. */
export function PersonLinkRow({ person, ...rowProps }: PersonLinkRowProps): ReactElement {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      {...rowProps}
      title={person.displayName}
      leading={<Avatar name={person.displayName} />}
      onPress={() => openScreen('AdminPeople', { selectedId: person.id })}
    />
  );
}
