import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';

interface SubmitFooterProps {
  label: string;
  mutation: { error: Error | null; isPending: boolean };
  isDisabled?: boolean;
  onSubmit: () => void;
}

/** A sheet's main button. The error is shown here, because the sheet would cover a toast. */
export function SubmitFooter({
  label,
  mutation,
  isDisabled,
  onSubmit,
}: SubmitFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Button
        label={label}
        isLoading={mutation.isPending}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}
