import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AttachmentPicker } from '../../hooks/attachmentPicker';
import { translateErrorCode } from '../../i18n/translateErrorCode';
import { DriveReconnectButton } from '../drives/DriveReconnectButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const PERMANENT_ERROR_CODES = [
  'file_too_large',
  'image_too_large',
  'drive_export_too_large',
  'unsupported_file_type',
];

/** The files that are still being prepared, and those that could not be added. */
export function ImportStatus({ picker }: { picker: AttachmentPicker }): ReactElement {
  const { t } = useTranslation();
  const preparingCount = useStore(picker.editor.store, state => state.preparingCount);
  const failureLines = picker.failures.map(
    ({ file, errorCode }) => `${file.fileName}: ${translateErrorCode(t, errorCode)}`
  );
  const refusedProvider = picker.failures.find(
    ({ errorCode }) => errorCode === 'reconnect_required'
  )?.driveProvider;
  const canRetry = picker.failures.some(
    ({ errorCode }) => !PERMANENT_ERROR_CODES.includes(errorCode)
  );

  return (
    <>
      {(picker.isPicking || preparingCount > 0) && (
        <Notice
          tone="primary"
          icon={Hourglass}
          message={
            preparingCount > 0
              ? t('attachments.preparing', { count: preparingCount })
              : t('attachments.picking')
          }
        >
          <Button
            variant="outline"
            size="small"
            label={t('common.cancel')}
            onPress={picker.cancelRemaining}
          />
        </Notice>
      )}
      {failureLines.length > 0 && (
        <Notice tone="danger" icon={CircleAlert} message={failureLines.join('\n')}>
          {refusedProvider && (
            <DriveReconnectButton provider={refusedProvider} onReconnected={picker.retryFailures} />
          )}
          {!refusedProvider && canRetry && (
            <Button
              variant="outline"
              size="small"
              label={t('common.retry')}
              onPress={picker.retryFailures}
            />
          )}
          <Button
            variant="outline"
            size="small"
            label={t('attachments.skip')}
            onPress={picker.dismissFailures}
          />
        </Notice>
      )}
    </>
  );
}
