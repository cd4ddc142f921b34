import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { useVoiceOverAnnouncement } from '../../hooks/announcement';
import { translateErrorCode } from '../../i18n/translateErrorCode';
import { getErrorCode, isTransientError } from '../../utils/errors';

interface ErrorNoticeProps {
  /** Nothing is shown while this is null. */
  error: Error | null;
  /** Offered only when a retry can succeed. */
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const message = error ? translateErrorCode(t, getErrorCode(error)) : undefined;
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <Notice tone="danger" icon={CircleAlert} message={message}>
      {onRetry && isTransientError(error) && (
        <Button variant="outline" size="small" label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}
