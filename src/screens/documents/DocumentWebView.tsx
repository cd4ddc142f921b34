import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import DocumentRenderer from './renderer/DocumentRenderer.dom';
import type { DocumentRendererHandle, DocumentRendererProps, RenderResult } from './rendererBridge';
import { IconButton } from '../../components/ui/IconButton';
import { Spinner } from '../../components/ui/Spinner';
import { BASE_WEB_VIEW_PROPS } from '../../config/webView';
import { useServices } from '../../hooks/runtime';
import type { LocalDocument } from '../../services/device/documents';
import type { DocumentFormat } from '../../utils/documentFormats';
import { sanitizeWebViewText } from '../../utils/webViewText';

const ZOOM_STEP = 1.5;
// A multiple of 4, so that every chunk is valid base64.
const CHUNK_LENGTH = 1024 * 1024;
// The renderer's frame, and its page in a release build or from Metro.
const RENDERER_URL = /^(about:|file:|https?:\/\/[^/]+\/_expo\/@dom\/)/;

const WEB_VIEW_PROPS: DocumentRendererProps['dom'] = {
  ...BASE_WEB_VIEW_PROPS,
  bounces: false,
  allowsLinkPreview: false,
  onShouldStartLoadWithRequest: ({ url }) => RENDERER_URL.test(url),
};

interface DocumentWebViewProps {
  rendererRef: RefObject<DocumentRendererHandle | null>;
  file: LocalDocument;
  format: DocumentFormat;
  isRendered: boolean;
  onResult: (result: RenderResult) => void;
  onHtml: (html: string) => void;
}

export function DocumentWebView({
  rendererRef,
  file,
  format,
  isRendered,
  onResult,
  onHtml,
}: DocumentWebViewProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { documents } = useServices();
  const base64 = useRef('');

  async function readChunk(index: number): Promise<string> {
    if (index === 0) base64.current = await documents.readBase64(file.uri);
    const chunk = base64.current.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    if (!chunk) base64.current = '';
    return chunk;
  }

  return (
    <View className="flex-1 overflow-hidden bg-border">
      <DocumentRenderer
        ref={rendererRef}
        dom={WEB_VIEW_PROPS}
        format={format}
        fileName={sanitizeWebViewText(file.fileName)}
        locale={i18n.language}
        truncationNotice={t('documents.truncatedSheet')}
        readChunk={readChunk}
        onResult={async result => onResult(result)}
        onHtml={async html => onHtml(html)}
      />
      {isRendered ? (
        <View className="absolute bottom-3 right-3 gap-2">
          <IconButton
            icon={ZoomIn}
            variant="surface"
            label={t('documents.zoomIn')}
            onPress={() => rendererRef.current?.multiplyZoom?.(ZOOM_STEP)}
          />
          <IconButton
            icon={ZoomOut}
            variant="surface"
            label={t('documents.zoomOut')}
            onPress={() => rendererRef.current?.multiplyZoom?.(1 / ZOOM_STEP)}
          />
        </View>
      ) : (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner />
        </View>
      )}
    </View>
  );
}
