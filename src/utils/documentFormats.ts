const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument.';

/** The formats that the viewer renders, by file extension. */
const MIME_BY_FORMAT = {
  pdf: 'application/pdf',
  docx: `${OFFICE_MIME_PREFIX}wordprocessingml.document`,
  xlsx: `${OFFICE_MIME_PREFIX}spreadsheetml.sheet`,
  pptx: `${OFFICE_MIME_PREFIX}presentationml.presentation`,
};

export type DocumentFormat = keyof typeof MIME_BY_FORMAT;

const FORMATS = Object.keys(MIME_BY_FORMAT) as DocumentFormat[];

/** Falls back to the extension, because a damaged or encrypted file has a generic `mime`. */
export function findDocumentFormat(fileName: string, mime?: string): DocumentFormat | undefined {
  return (
    FORMATS.find(format => MIME_BY_FORMAT[format] === mime) ??
    FORMATS.find(format => fileName.toLowerCase().endsWith(`.${format}`))
  );
}
