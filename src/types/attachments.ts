import type { Media, MediaSource } from '@kvist/contract/media';

export interface LocalFile {
  /** Relative to the document directory, whose path changes with every iOS app update. */
  relativePath: string;
  mime: string;
  source: MediaSource;
}

/** An editor's attachment: a file on the device, or media that the server already has. */
export interface Attachment {
  id: string;
  kind: Media['kind'];
  fileName: string;
  bytes: number;
  caption: string;
  taggedChildIds: string[];
  /**
   * Every tag that the author has seen on the photo; set once the tags have been edited. `media` can
   * be older than an edit that was already sent.
   */
  seenChildIds?: string[];
  localFile?: LocalFile;
  media?: Media;
}
