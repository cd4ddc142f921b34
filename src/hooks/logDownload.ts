import type { LinkedChild } from '@kvist/contract/people';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './feedback';
import { useAppRuntime, useUserRuntime } from './runtime';

interface LogDownload {
  isDownloading: boolean;
  startDownload: () => void;
  cancelDownload: () => void;
}

/** Unmounting cancels the download, so that no share sheet opens in child mode or after sign-out. */
export function useLogDownload(child: LinkedChild): LogDownload {
  const { t } = useTranslation();
  const { apiUrl, services } = useAppRuntime();
  const { session } = useUserRuntime();
  const { showError } = useFeedback();
  const abortController = useRef<AbortController>(undefined);

  const mutation = useMutation({
    mutationFn: (signal: AbortSignal) =>
      services.documents.shareRemoteFile({
        url: `${apiUrl}/children/${child.id}/log-archive`,
        headers: {
          Authorization: `Bearer ${session.token}`,
          'X-School-Id': child.schoolId,
          'X-Role': 'parent',
        },
        fileName: `${t('logDownload.fileName', { name: child.displayName })}.zip`,
        mime: 'application/zip',
        signal,
      }),
    onError(error, signal) {
      if (!signal.aborted) showError(error);
    },
  });
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isDownloading: mutation.isPending,
    startDownload() {
      abortController.current = new AbortController();
      mutation.mutate(abortController.current.signal);
    },
    cancelDownload: () => abortController.current?.abort(),
  };
}
