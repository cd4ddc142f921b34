import type { DOMImperativeFactory, DOMProps } from 'expo/dom';
import type { Ref } from 'react';

import type { DocumentFormat } from '../../utils/documentFormats';

export type RenderResult = 'rendered' | 'damaged' | 'encrypted';

/** Calls into the WebView. They return nothing; results arrive through the callback props. */
export interface DocumentRendererHandle extends DOMImperativeFactory {
  /** Takes a factor. */
  multiplyZoom: DOMImperativeFactory[string];
  /** Calls `onHtml` with an office file as a self-contained HTML document. */
  requestHtml: () => void;
}

export interface RenderOptions {
  format: DocumentFormat;
  fileName: string;
  locale: string;
  /** Shown above a sheet that has too many cells to render. */
  truncationNotice: string;
}

/** These cross the WebView bridge, so values are serializable and functions are async. */
export interface DocumentRendererProps extends RenderOptions {
  ref: Ref<DocumentRendererHandle>;
  dom?: DOMProps;
  /**
   * Returns part of the file in base64, and '' after the last part. The bridge evaluates every
   * result as a script, which is too slow for 25 MB at once.
   */
  readChunk: (index: number) => Promise<string>;
  onResult: (result: RenderResult) => Promise<void>;
  onHtml: (html: string) => Promise<void>;
}
