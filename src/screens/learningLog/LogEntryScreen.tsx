import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LogEntryDetail } from './LogEntryDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';

export function LogEntryScreen({ route }: ScreenProps<'LogEntry'>): ReactElement {
  const navigation = useNavigation();
  const { selectedId, presentedEntry } = route.params;
  return (
    <LogEntryDetail
      key={selectedId}
      entryId={selectedId}
      presentedEntry={presentedEntry}
      Header={ScreenHeader}
      onDeleted={() => navigation.goBack()}
    />
  );
}
