import { useRoute } from '@react-navigation/native';
import { createContext, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { SplitView } from './SplitView';
import { useRequiredContext } from '../../hooks/runtime';
import type { RecordKind, RecordListParams } from '../../types/screenParams/common';
import type { EmptyStateProps } from '../ui/EmptyState';

export interface RecordDetailProps {
  kind: RecordKind;
  id: string;
}

/** The navigator provides the details, because no feature's screen may import another's. */
export const RecordDetailContext = createContext<{
  Detail: ComponentType<RecordDetailProps>;
} | null>(null);

interface RecordSplitViewProps {
  children: ReactNode;
  placeholder: EmptyStateProps;
}

/** A `SplitView` for a list of several kinds of record. Its rows call `useSelectRecord`. */
export function RecordSplitView(props: RecordSplitViewProps): ReactElement {
  const { Detail } = useRequiredContext(RecordDetailContext, 'RecordDetailContext');
  const { selectedId, selectedKind }: RecordListParams = useRoute().params ?? {};
  return (
    <SplitView
      {...props}
      detail={
        selectedId &&
        selectedKind && <Detail key={selectedId} kind={selectedKind} id={selectedId} />
      }
    />
  );
}
