import type { OAuthCallback, OAuthProvider } from '../oauth';

export interface EidProvider extends OAuthProvider {
  /** Redeems the provider's code, and returns the person's identity number as 12 digits. */
  fetchPersonalNumber(callback: OAuthCallback): Promise<string>;
}
