import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useVoiceOverAnnouncement } from '../../hooks/announcement';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useVoiceOverAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="danger">
      {message}
    </AppText>
  );
}
