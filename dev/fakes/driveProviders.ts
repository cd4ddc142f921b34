import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import type { DriveItem } from '@kvist/contract/drives';
import type { ServerConfig } from '@kvist/server/config';
import {
  DriveRefusedError,
  ReconnectRequiredError,
} from '@kvist/server/integrations/drives/driveErrors';
import type {
  DriveProvider,
  DriveProviders,
} from '@kvist/server/integrations/drives/driveProvider';

import { approveAuthorization } from './approveAuthorization';
import {
  DEMO_DRIVE_ENTRIES,
  isIllustration,
  readDemoFile,
  type DemoDriveEntry,
} from '../demo/driveFiles';

interface FakeDrive extends DriveProvider {
  /** Acts as if every connected user had withdrawn their consent at the provider. */
  revokeAllGrants(): void;
}

async function toDriveItem({ id, name, source }: DemoDriveEntry): Promise<DriveItem> {
  if (!source) return { id, name, kind: 'directory' };
  const { length: bytes } = await readDemoFile(source);
  return { id, name, bytes, kind: isIllustration(source) ? 'image' : 'document' };
}

/** One random string per grant serves as both its access token and its refresh token. */
function createFakeDrive(entries: DemoDriveEntry[]): FakeDrive {
  const issuedTokens = new Set<string>();
  const revokedTokens = new Set<string>();

  function requireGrant(token: string): void {
    if (revokedTokens.has(token)) throw new ReconnectRequiredError();
  }

  return {
    buildAuthorizationUrl: approveAuthorization,
    async exchangeCode() {
      const token = randomUUID();
      issuedTokens.add(token);
      return { accessToken: token, refreshToken: token };
    },
    async refreshTokens(token) {
      requireGrant(token);
      return { accessToken: token, refreshToken: token };
    },
    revokeGrant: async token => void revokedTokens.add(token),
    revokeAllGrants: () => issuedTokens.forEach(token => revokedTokens.add(token)),
    async listItems(token, { parentId, query, cursor, limit }) {
      requireGrant(token);
      const matches = entries.filter(entry =>
        query ? entry.name.toLowerCase().includes(query.toLowerCase()) : entry.parentId === parentId
      );
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + limit;
      return {
        items: await Promise.all(matches.slice(startIndex, endIndex).map(toDriveItem)),
        nextCursor: endIndex < matches.length ? String(endIndex) : null,
      };
    },
    async getFile(token, fileId) {
      requireGrant(token);
      const entry = entries.find(({ id }) => id === fileId);
      if (!entry?.source) throw new DriveRefusedError('notFound');
      const content = await readDemoFile(entry.source);
      return {
        fileName: entry.name,
        bytes: content.length,
        download: () => Readable.from(content),
      };
    },
  };
}

export function createFakeDriveProviders(_config: ServerConfig): DriveProviders {
  return {
    google: createFakeDrive(DEMO_DRIVE_ENTRIES.google),
    microsoft: createFakeDrive(DEMO_DRIVE_ENTRIES.microsoft),
  };
}
