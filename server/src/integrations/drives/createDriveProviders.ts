import type { DriveProvider, DriveProviders } from './driveProvider';
import { createGoogleDrive } from './googleDrive';
import { createOneDrive } from './oneDrive';
import type { ServerConfig } from '../../config';
import { hasSettingGroup } from '../settingGroups';

function createGoogleProvider(config: ServerConfig): DriveProvider | undefined {
  const isConfigured = hasSettingGroup(config, 'GOOGLE_', [
    'GOOGLE_CLIENT_ID',
    'GOOGLE_CLIENT_SECRET',
  ]);
  if (!isConfigured) return undefined;
  return createGoogleDrive({
    clientId: config.GOOGLE_CLIENT_ID,
    clientSecret: config.GOOGLE_CLIENT_SECRET,
    apiUrl: 'https://www.googleapis.com/drive/v3',
    authorizationServer: {
      issuer: 'https://accounts.google.com',
      authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      token_endpoint: 'https://oauth2.googleapis.com/token',
      revocation_endpoint: 'https://oauth2.googleapis.com/revoke',
    },
  });
}

function createMicrosoftProvider(config: ServerConfig): DriveProvider | undefined {
  const isConfigured = hasSettingGroup(config, 'MICROSOFT_', [
    'MICROSOFT_CLIENT_ID',
    'MICROSOFT_CLIENT_SECRET',
  ]);
  if (!isConfigured) return undefined;
  const tenantUrl = `https://login.microsoftonline.com/${config.MICROSOFT_TENANT ?? 'common'}`;
  return createOneDrive({
    clientId: config.MICROSOFT_CLIENT_ID,
    clientSecret: config.MICROSOFT_CLIENT_SECRET,
    apiUrl: 'https://graph.microsoft.com/v1.0',
    authorizationServer: {
      issuer: `${tenantUrl}/v2.0`,
      authorization_endpoint: `${tenantUrl}/oauth2/v2.0/authorize`,
      token_endpoint: `${tenantUrl}/oauth2/v2.0/token`,
    },
  });
}

export function createDriveProviders(config: ServerConfig): DriveProviders {
  const google = createGoogleProvider(config);
  const microsoft = createMicrosoftProvider(config);
  return { ...(google && { google }), ...(microsoft && { microsoft }) };
}
