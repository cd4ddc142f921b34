import type { ReactElement } from 'react';

import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { useIsTablet } from '../../hooks/layout';
import { useSelectId } from '../../hooks/navigation';

/** The header of a `SplitView` detail. On a phone its back button returns to the list. */
export function DetailHeader(props: Omit<HeaderBarProps, 'onBack'>): ReactElement {
  const isTablet = useIsTablet();
  const selectId = useSelectId();
  return <HeaderBar {...props} onBack={isTablet ? undefined : () => selectId(undefined)} />;
}
