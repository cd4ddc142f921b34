import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DocumentViewer } from './DocumentViewer';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useLocalDocumentQuery } from '../../hooks/documents';
import { useFormatters } from '../../hooks/format';
import type { ScreenProps } from '../../types/navigation';

export function DocumentViewerScreen({
  route: { params },
}: ScreenProps<'DocumentViewer'>): ReactElement {
  const navigation = useNavigation();
  const { formatBytes } = useFormatters();
  const query = useLocalDocumentQuery(params);
  return (
    <>
      <HeaderBar
        title={params.fileName}
        subtitle={formatBytes(params.bytes)}
        onBack={navigation.goBack}
      />
      {query.data ? (
        <DocumentViewer key={query.data.uri} file={query.data} />
      ) : (
        <ScrollContent>
          <QueryFallback query={query} skeletonShape="photoCards" />
        </ScrollContent>
      )}
    </>
  );
}
