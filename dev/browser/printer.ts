import type { PrinterService } from '../../src/services/device/printer';

const FRAME_ID = 'print-frame';

/** The frame stays in the page, so that a test can read its `srcdoc` or `src`. */
async function printFrame(source: { srcdoc: string } | { src: string }): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID }, source);
  frame.style.display = 'none';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export const browserPrinter: PrinterService = {
  printHtml: html => printFrame({ srcdoc: html }),
  printPdf: uri => printFrame({ src: uri }),
  // The browser's print dialog is also how it saves a PDF.
  sharePdf: html => printFrame({ srcdoc: html }),
};
