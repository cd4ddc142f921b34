import type { PrinterService } from '../../src/services/device/printer';

const FRAME_ID = 'print-frame';

/** The frame stays in the page, so that a test can read its `srcdoc`. */
async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.display = 'none';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

// The browser's print dialog is also how it saves a PDF.
export const browserPrinter: PrinterService = { printHtml, sharePdf: printHtml };
