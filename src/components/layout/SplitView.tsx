import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '../../hooks/layout';
import {
  useAndroidBack,
  useClearSelectionOnScopeChange,
  useIsLinkTarget,
  useSelectId,
} from '../../hooks/navigation';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';

interface SplitViewProps {
  /** The list pane. */
  children: ReactNode;
  /** The detail of the route's `selectedId`, or a falsy value when nothing is selected. */
  detail: ReactNode;
  /** Fills a tablet's detail pane while nothing is selected. */
  placeholder: EmptyStateProps;
  /** Lets the detail cover the list on a tablet too. */
  isDetailExpanded?: boolean;
}

/**
 * List and detail: side by side on a tablet, the detail over the list on a phone. Both panes keep
 * their position in the tree, so rotation keeps scroll positions and typed text.
 */
export function SplitView({
  children,
  detail,
  placeholder,
  isDetailExpanded,
}: SplitViewProps): ReactElement {
  const isSideBySide = useIsTablet() && !isDetailExpanded;
  const isLinkTarget = useIsLinkTarget();
  const selectId = useSelectId();
  const isListCovered = Boolean(detail) && !isSideBySide;
  useClearSelectionOnScopeChange();
  useAndroidBack(isListCovered ? () => selectId(undefined) : undefined);

  return (
    <View className="flex-1 flex-row">
      <View
        aria-hidden={isListCovered}
        className={clsx(
          'border-border',
          isSideBySide ? 'w-[36%] min-w-[310px] max-w-[400px] border-r' : 'flex-1',
          isListCovered && 'invisible'
        )}
      >
        {isLinkTarget && isListCovered ? null : children}
      </View>
      {(isSideBySide || isListCovered) && (
        <View
          className={clsx('bg-background', isSideBySide ? 'flex-1 p-2 pb-0' : 'absolute inset-0')}
        >
          {detail || <EmptyState {...placeholder} />}
        </View>
      )}
    </View>
  );
}
