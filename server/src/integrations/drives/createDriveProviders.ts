import type { DriveProvider, DriveProviders } from './driveProvider';
import { createGoogleDrive } from './googleDrive';
import { createOneDrive } from './oneDrive';
import type { ServerConfig } from '../../config';
import { hasSettingGroup } from '../settingGroups';

function createGoogleProvider(config: ServerConfig): DriveProvider | undefined {
  const isConfigured = hasSettingGroup(config, 'GOOGLE_DRIVE_', [
    'GOOGLE_DRIVE_CLIENT_ID',
    'GOOGLE_DRIVE_CLIENT_SECRET',
  ]);
  if (!isConfigured) return undefined;
  return createGoogleDrive({
    clientId: config.GOOGLE_DRIVE_CLIENT_ID,
    clientSecret: config.GOOGLE_DRIVE_CLIENT_SECRET,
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
  const isConfigured = hasSettingGroup(config, 'ONEDRIVE_', [
    'ONEDRIVE_CLIENT_ID',
    'ONEDRIVE_CLIENT_SECRET',
  ]);
  if (!isConfigured) return undefined;
  const tenantUrl = `https://login.microsoftonline.com/${config.ONEDRIVE_TENANT ?? 'common'}`;
  return createOneDrive({
    clientId: config.ONEDRIVE_CLIENT_ID,
    clientSecret: config.ONEDRIVE_CLIENT_SECRET,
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
