import { APP_REDIRECT_URI } from '@kvist/contract/authorization';
import { z } from 'zod';

import { isLoopbackUrl } from '../oauth';

const listSchema = z.string().transform(text => text.trim().split(/[\s,]+/));

export const eidConfigSchema = z.object({
  /** The addresses at which e-ID and the cloud drives may return to the app. */
  APP_REDIRECT_URIS: listSchema.pipe(z.array(z.url())).default([APP_REDIRECT_URI]),
  EID_ISSUER: z
    .url({ abort: true })
    .refine(url => url.startsWith('https://') || isLoopbackUrl(url), 'Expected an https:// URL')
    .optional(),
  EID_CLIENT_ID: z.string().optional(),
  EID_CLIENT_AUTH: z
    .enum(['client_secret_basic', 'client_secret_post', 'private_key_jwt'])
    .optional(),
  EID_CLIENT_SECRET: z.string().optional(),
  EID_PRIVATE_KEY: z.string().optional(),
  EID_PRIVATE_KEY_ID: z.string().optional(),
  EID_SCOPES: listSchema.optional(),
  EID_ACR_VALUES: z.string().optional(),
  EID_PERSONAL_NUMBER_CLAIMS: listSchema.optional(),
});
