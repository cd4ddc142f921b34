import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { createCachedFile } from './documents';

// A4 in points. iOS takes its margins from here, Android from the document's @page rule.
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 45, bottom: 45, left: 45 },
};

export interface PrinterService {
  /** Opens the system print dialog. */
  printHtml(html: string): Promise<void>;
  /** Opens the system print dialog for a PDF file on the device. */
  printPdf(uri: string): Promise<void>;
  /** Renders the HTML to a PDF named `title` and opens the share sheet. */
  sharePdf(html: string, title: string): Promise<void>;
}

/** iOS rejects when the user closes the print dialog without printing. */
function ignoreCancellation(error: Error & { code?: string }): void {
  if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

export const expoPrinter: PrinterService = {
  printHtml: html => Print.printAsync({ html, ...PAGE_OPTIONS }).catch(ignoreCancellation),
  printPdf: uri => Print.printAsync({ uri }).catch(ignoreCancellation),
  async sharePdf(html, title) {
    const { uri } = await Print.printToFileAsync({ html, ...PAGE_OPTIONS });
    const file = createCachedFile('pdf', `${title}.pdf`);
    await new File(uri).move(file, { overwrite: true });
    await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
