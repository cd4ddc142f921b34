import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';
import { translateErrorCode } from '../../i18n/translateErrorCode';
import { getErrorCode, isAccessError } from '../../utils/errors';

export interface QueryStatus {
  error: Error | null;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryStatus;
  skeletonShape?: SkeletonShape;
}

/** What a screen shows while its query has no data: loading, offline, gone or failed. */
export function QueryFallback({ query, skeletonShape }: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('states.offline')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (!query.error) return <Skeleton shape={skeletonShape} />;

  const message = translateErrorCode(t, getErrorCode(query.error));
  if (isAccessError(query.error))
    return <EmptyState icon={EyeOff} title={t('states.unavailable')} message={message} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('states.loadFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
