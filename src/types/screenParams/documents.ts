import type { Media } from '@kvist/contract/media';

export interface DocumentReference extends Pick<Media, 'id' | 'fileName' | 'mime' | 'bytes'> {
  /** Set for a draft's file, which is in the document directory and not on the server yet. */
  relativePath?: string;
}

export type DocumentScreenParams = {
  DocumentViewer: DocumentReference;
};
