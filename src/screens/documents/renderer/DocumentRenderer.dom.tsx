'use dom';

import './documentRenderer.css';

import { noop } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { useDOMImperativeHandle } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { DocumentRendererProps } from '../rendererBridge';
import { OfficeFrame } from './OfficeFrame.dom';
import {
  isEncryptionError,
  parseDocument,
  readChunks,
  type ParsedDocument,
} from './parseDocument.dom';
import { PdfPage } from './PdfPage.dom';
import { useViewport } from './useViewport.dom';

export default function DocumentRenderer({
  ref,
  readChunk,
  onResult,
  onHtml,
  ...options
}: DocumentRendererProps): ReactElement {
  const viewportRef = useRef<HTMLDivElement>(null);
  const { fittedWidth, zoom, multiplyZoom } = useViewport(viewportRef);
  const [content, setContent] = useState<ParsedDocument>();

  const loadContent = useEffectEvent(async () =>
    parseDocument(await readChunks(readChunk), options)
  );
  const reportResult = useEffectEvent(onResult);
  useEffect(() => {
    const contentPromise = loadContent();
    contentPromise.then(setContent).then(
      () => reportResult('rendered'),
      error => reportResult(isEncryptionError(error) ? 'encrypted' : 'damaged')
    );
    return () => void contentPromise.then(({ pdf }) => pdf?.destroy(), noop);
  }, []);

  useDOMImperativeHandle(
    ref,
    () => ({
      multiplyZoom: factor => multiplyZoom(Number(factor)),
      requestHtml() {
        if (content?.html) void onHtml(content.html);
      },
    }),
    [multiplyZoom, content, onHtml]
  );

  const { pdf, html } = content ?? {};
  return (
    <div ref={viewportRef} className="document-viewport">
      {pdf && (
        <div className="document-content" style={{ width: fittedWidth * zoom }}>
          {range(1, pdf.numPages + 1).map(pageNumber => (
            <PdfPage
              key={pageNumber}
              pdf={pdf}
              pageNumber={pageNumber}
              viewportRef={viewportRef}
              // Rounded up, so that a pinch does not redraw the page on every frame.
              renderWidth={fittedWidth * Math.ceil(zoom)}
              onError={() => onResult('damaged')}
            />
          ))}
        </div>
      )}
      {html && (
        <OfficeFrame
          title={options.fileName}
          html={html}
          zoom={zoom}
          // A spreadsheet has no page to fit, and scrolls sideways instead.
          fittedWidth={options.format === 'xlsx' ? undefined : fittedWidth}
        />
      )}
    </div>
  );
}
