import type { Page } from '@kvist/contract/common';
import type { DriveItem, DriveItemQuery, DriveProviderName } from '@kvist/contract/drives';

import type { OAuthCallback, OAuthProvider } from '../oauth';

export interface DriveTokens {
  accessToken: string;
  refreshToken: string;
}

export interface DriveFile {
  fileName: string;
  /** Undefined when the size is unknown before the download, as for an export. */
  bytes?: number;
  download(): AsyncIterable<Uint8Array>;
}

export interface DriveOAuthClient extends OAuthProvider {
  exchangeCode(callback: OAuthCallback): Promise<DriveTokens>;
  refreshTokens(refreshToken: string): Promise<DriveTokens>;
  revokeGrant(refreshToken: string): Promise<void>;
}

/** Methods reject with the errors in driveErrors.ts. */
export interface DriveProvider extends DriveOAuthClient {
  listItems(accessToken: string, query: DriveItemQuery): Promise<Page<DriveItem>>;
  getFile(accessToken: string, fileId: string): Promise<DriveFile>;
}

export type DriveProviders = Partial<Record<DriveProviderName, DriveProvider>>;
