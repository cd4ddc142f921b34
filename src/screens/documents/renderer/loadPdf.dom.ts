/// <reference path="./pdfAssets.d.ts" />

// A file:// page cannot start a worker. With this import, pdf.js runs it on the page's own thread.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import dingbatsFontUrl from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFontUrl from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import jbig2DecoderUrl from 'pdfjs-dist/wasm/jbig2.wasm';
import jpeg2000DecoderUrl from 'pdfjs-dist/wasm/openjpeg.wasm';

/** The decoders of scanned pages, and the two standard fonts that no system font can replace. */
const ASSET_URLS: Partial<Record<string, string>> = {
  'jbig2.wasm': jbig2DecoderUrl,
  'openjpeg.wasm': jpeg2000DecoderUrl,
  'FoxitDingbats.pfb': dingbatsFontUrl,
  'FoxitSymbol.pfb': symbolFontUrl,
};

/** pdf.js asks for its assets by file name, and Metro renames them. */
class BundledDataFactory {
  fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
      const url = ASSET_URLS[filename];
      if (!url) throw new Error(`filename (${filename}) is not bundled`);
      // Unlike fetch, XMLHttpRequest can read a file:// URL.
      const request = new XMLHttpRequest();
      request.open('GET', url);
      request.responseType = 'arraybuffer';
      request.onload = () => resolve(new Uint8Array(request.response));
      request.onerror = () => reject(new Error(`Cannot read url (${url})`));
      request.send();
    });
  }
}

export function loadPdf(data: ArrayBuffer): Promise<PDFDocumentProxy> {
  return getDocument({
    data,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    BinaryDataFactory: BundledDataFactory,
  }).promise;
}
