import type { ReactElement } from 'react';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="small" color="danger">
      {message}
    </AppText>
  );
}
