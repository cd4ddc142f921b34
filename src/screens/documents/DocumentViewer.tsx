import FileLock from 'lucide-react-native/icons/file-lock';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import Printer from 'lucide-react-native/icons/printer';
import SquareArrowOutUpRight from 'lucide-react-native/icons/square-arrow-out-up-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentWebView } from './DocumentWebView';
import type { DocumentRendererHandle, RenderResult } from './rendererBridge';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useFeedback } from '../../hooks/feedback';
import { useServices } from '../../hooks/runtime';
import type { LocalDocument } from '../../services/device/documents';
import { findDocumentFormat } from '../../utils/documentFormats';

const FAILURE_ICONS = { unsupported: FileQuestionMark, damaged: FileX, encrypted: FileLock };

export function DocumentViewer({ file }: { file: LocalDocument }): ReactElement {
  const { t } = useTranslation();
  const { documents, printer } = useServices();
  const { showError } = useFeedback();
  const rendererRef = useRef<DocumentRendererHandle>(null);
  const [renderResult, setRenderResult] = useState<RenderResult>();
  const format = findDocumentFormat(file.fileName, file.mime);
  const status = format ? (renderResult ?? 'loading') : 'unsupported';
  const hasFailed = status !== 'loading' && status !== 'rendered';

  function printDocument(): void {
    // The system prints only PDF and HTML, so an office file is printed as it was rendered.
    if (format === 'pdf') printer.printPdf(file.uri).catch(showError);
    else rendererRef.current?.requestHtml?.();
  }

  return (
    <>
      {hasFailed && (
        <ScrollContent>
          <EmptyState
            icon={FAILURE_ICONS[status]}
            tone="warning"
            title={t(`documents.failures.${status}`)}
            message={t('documents.failureHint')}
          />
        </ScrollContent>
      )}
      {format && !hasFailed && (
        <DocumentWebView
          rendererRef={rendererRef}
          file={file}
          format={format}
          isRendered={status === 'rendered'}
          onResult={setRenderResult}
          onHtml={html => printer.printHtml(html).catch(showError)}
        />
      )}

      <View className="w-full max-w-[560px] flex-row flex-wrap gap-3 self-center px-4 py-3">
        <Button
          variant={hasFailed ? 'primary' : 'outline'}
          icon={SquareArrowOutUpRight}
          label={t('documents.openInAnotherApp')}
          onPress={() => documents.openInAnotherApp(file).catch(showError)}
          className="grow"
        />
        {!hasFailed && (
          <Button
            icon={Printer}
            label={t('print.print')}
            isDisabled={status === 'loading'}
            onPress={printDocument}
            className="grow"
          />
        )}
      </View>
    </>
  );
}
