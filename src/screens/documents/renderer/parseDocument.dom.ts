import type { PDFDocumentProxy } from 'pdfjs-dist';

import type { RenderOptions } from '../rendererBridge';
import { loadPdf } from './loadPdf.dom';
import { renderDocx, renderPptx, renderXlsx } from './officeHtml.dom';

// Office wraps a password-protected file in a compound file, which starts with these bytes.
const COMPOUND_FILE_SIGNATURE = 0xd0cf11e0;
const OFFICE_RENDERERS = { docx: renderDocx, xlsx: renderXlsx, pptx: renderPptx };

/** `pdf` for a PDF, and `html` for an office file. */
export interface ParsedDocument {
  pdf?: PDFDocumentProxy;
  html?: string;
}

class EncryptedOfficeFileError extends Error {}

export function isEncryptionError(error: unknown): boolean {
  const isEncryptedPdf = error instanceof Error && error.name === 'PasswordException';
  return isEncryptedPdf || error instanceof EncryptedOfficeFileError;
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

export async function readChunks(
  readChunk: (index: number) => Promise<string>
): Promise<ArrayBuffer> {
  const chunks: BlobPart[] = [];
  for (let base64 = await readChunk(0); base64; base64 = await readChunk(chunks.length)) {
    chunks.push(decodeBase64(base64));
  }
  return new Blob(chunks).arrayBuffer();
}

export async function parseDocument(
  data: ArrayBuffer,
  options: RenderOptions
): Promise<ParsedDocument> {
  if (options.format === 'pdf') return { pdf: await loadPdf(data) };
  if (new DataView(data).getUint32(0) === COMPOUND_FILE_SIGNATURE) {
    throw new EncryptedOfficeFileError(`format (${options.format}) is wrapped in a compound file`);
  }
  return { html: await OFFICE_RENDERERS[options.format](data, options) };
}
