import { timingSafeEqual } from 'node:crypto';

import { idSchema } from '@kvist/contract/common';
import type { Media } from '@kvist/contract/media';
import { z } from 'zod';

import type { Dependencies } from '../../context';
import { hashWithSecret } from '../../hashing';
import { ForbiddenError } from '../../http/errors';

const VALIDITY_SECONDS = 15 * 60;
// Expiry is rounded down to this step, so that a refetched list keeps its URLs.
const EXPIRY_STEP_SECONDS = 5 * 60;

export const contentParamsSchema = z.object({
  id: idSchema,
  variant: z.enum(['full', 'thumbnail']),
});
export const signatureQuerySchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.string(),
});

export type MediaVariant = z.infer<typeof contentParamsSchema>['variant'];
export type UnsignedMedia = Omit<Media, 'url' | 'thumbnailUrl'>;

/** A response record as its query returns it, before `signRecordMedia`. */
export type WithUnsignedMedia<Response> = Omit<Response, 'media' | 'mediaIds'> & {
  media: UnsignedMedia[];
};

function createSignature({ config }: Dependencies, id: string, expires: number): string {
  return hashWithSecret(config.APP_SECRET, 'mediaUrl', `${id}:${expires}`);
}

function getUnixTime({ clock }: Dependencies): number {
  return Math.floor(clock.getCurrentTime().getTime() / 1000);
}

export function signMedia(dependencies: Dependencies, media: UnsignedMedia): Media {
  const now = getUnixTime(dependencies);
  const expires = now - (now % EXPIRY_STEP_SECONDS) + VALIDITY_SECONDS;
  const baseUrl = `${dependencies.config.PUBLIC_URL}/media/${media.id}/content`;
  const query = `expires=${expires}&signature=${createSignature(dependencies, media.id, expires)}`;
  return {
    ...media,
    url: `${baseUrl}/full?${query}`,
    thumbnailUrl: media.kind === 'image' ? `${baseUrl}/thumbnail?${query}` : undefined,
  };
}

export function signRecordMedia<Row extends { media: UnsignedMedia[] }>(
  dependencies: Dependencies,
  row: Row
): Omit<Row, 'media'> & { media: Media[]; mediaIds: string[] } {
  return {
    ...row,
    media: row.media.map(media => signMedia(dependencies, media)),
    mediaIds: row.media.map(media => media.id),
  };
}

export function requireValidSignature(
  dependencies: Dependencies,
  id: string,
  { expires, signature }: z.infer<typeof signatureQuerySchema>
): void {
  const actual = Buffer.from(signature);
  const expected = Buffer.from(createSignature(dependencies, id, expires));
  const isValid = actual.length === expected.length && timingSafeEqual(actual, expected);
  if (!isValid || expires <= getUnixTime(dependencies)) {
    throw new ForbiddenError('invalid_signature', 'signature is invalid or has expired');
  }
}
