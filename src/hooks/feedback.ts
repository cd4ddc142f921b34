import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppRuntime } from './runtime';
import { translateErrorCode } from '../i18n/translateErrorCode';
import type { ConfirmOptions } from '../services/device/dialogs';
import type { Toast } from '../store/toastStore';
import { getErrorCode } from '../utils/errors';

interface Feedback {
  showSuccess(message: string, action?: Toast['action']): void;
  showError(error: unknown): void;
  confirm(
    options: Omit<ConfirmOptions, 'cancelLabel'> & { cancelLabel?: string }
  ): Promise<boolean>;
}

export function useFeedback(): Feedback {
  const { t } = useTranslation();
  const { toastStore, services } = useAppRuntime();

  return useMemo(() => {
    function showToast(toast: Toast): void {
      toastStore.setState({ toast });
      void services.system.playHaptic(toast.kind);
    }
    return {
      showSuccess: (message, action) => showToast({ kind: 'success', message, action }),
      showError: error =>
        showToast({ kind: 'error', message: translateErrorCode(t, getErrorCode(error)) }),
      confirm: options => services.dialogs.confirm({ cancelLabel: t('common.cancel'), ...options }),
    };
  }, [t, toastStore, services]);
}
