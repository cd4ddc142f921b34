import { z } from 'zod';

/** Where the system browser returns to the app after e-ID or a cloud drive's consent page. */
export const APP_REDIRECT_URI = 'se.kvist.app://oauth';

export const authorizationStartSchema = z.object({
  /** The PKCE S256 challenge of the `codeVerifier` that will complete the authorization. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/, 'Expected a SHA-256 hash in base64url'),
  /** Returned unchanged in the redirect to the app. */
  state: z.string().min(1).max(200),
  redirectUri: z.string().max(2000).default(APP_REDIRECT_URI),
});

export const authorizationUrlSchema = z.object({ authorizationUrl: z.string() });

export const authorizationCompletionSchema = z.object({
  code: z.string().min(1).max(200),
  codeVerifier: z.string().min(43).max(128),
});

export type AuthorizationStart = z.infer<typeof authorizationStartSchema>;
export type AuthorizationUrl = z.infer<typeof authorizationUrlSchema>;
export type AuthorizationCompletion = z.infer<typeof authorizationCompletionSchema>;
