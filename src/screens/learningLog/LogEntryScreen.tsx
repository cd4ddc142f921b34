import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LogEntryDetail } from './LogEntryDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../types/navigation';

export function LogEntryScreen({ route }: ScreenProps<'LogEntry'>): ReactElement {
  const navigation = useNavigation();
  const { selectedId, isPresented } = route.params;
  return (
    <LogEntryDetail
      key={selectedId}
      entryId={selectedId}
      isPresented={isPresented}
      Header={ScreenHeader}
      onDeleted={() => navigation.goBack()}
    />
  );
}
