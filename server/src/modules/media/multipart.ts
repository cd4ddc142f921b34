import { unlink } from 'node:fs/promises';
import { promisify } from 'node:util';

import { MAX_ATTACHMENT_BYTES } from '@kvist/contract/limits';
import { noop } from 'es-toolkit';
import type { Request, Response } from 'express';
import multer from 'multer';

import { HttpError, ValidationError } from '../../http/errors';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const receiveMultipartBody = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: MAX_ATTACHMENT_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  }).single('file')
);

export function createFileTooLargeError(): HttpError {
  return new HttpError(413, 'file_too_large', `file exceeds ${MAX_ATTACHMENT_BYTES} bytes (25 MB)`);
}

function toUploadError(error: NodeJS.ErrnoException): Error {
  if (error.code === 'LIMIT_FILE_SIZE') return createFileTooLargeError();
  // A failed system call, such as a write to a full disk, is the server's fault.
  if (error.syscall) return error;
  return new ValidationError({ file: `Invalid multipart body: ${error.message}` });
}

/** Streams the `file` part to a temporary file, which exists until `processFile` settles. */
export async function receiveUpload<Result>(
  request: Request,
  response: Response,
  processFile: (filePath: string) => Promise<Result>
): Promise<Result> {
  const contentLength = Number(request.get('Content-Length'));
  if (contentLength > MAX_ATTACHMENT_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createFileTooLargeError();
  }
  await receiveMultipartBody(request, response).catch(error => {
    throw toUploadError(error);
  });
  if (!request.file) throw new ValidationError({ file: 'Expected a multipart file part' });
  try {
    return await processFile(request.file.path);
  } finally {
    // Not awaited: the file is stored by now, so neither a delay nor a failure concerns the client.
    unlink(request.file.path).catch(noop);
  }
}
