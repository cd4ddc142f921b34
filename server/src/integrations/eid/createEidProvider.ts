import { createPrivateKey, subtle } from 'node:crypto';

import { attempt } from 'es-toolkit';
import { ClientSecretBasic, ClientSecretPost, PrivateKeyJwt, type ClientAuth } from 'openid-client';

import type { EidProvider } from './eidProvider';
import { createOidcEidProvider } from './oidcEidProvider';
import type { ServerConfig } from '../../config';
import { hasSettingGroup } from '../settingGroups';

// The defaults follow the Swedish OpenID Connect Profile 1.0.
const DEFAULT_SCOPES = ['openid', 'https://id.oidc.se/scope/naturalPersonNumber'];
const DEFAULT_PERSONAL_NUMBER_CLAIMS = [
  'https://id.oidc.se/claim/personalIdentityNumber',
  'https://id.oidc.se/claim/coordinationNumber',
];
const RS256 = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256' };

/** Validates the settings at once. Only the Web Crypto key import is left for later. */
function createClientAuthLoader(config: ServerConfig): () => Promise<ClientAuth> {
  const { EID_CLIENT_SECRET: secret, EID_PRIVATE_KEY: pem = '', EID_PRIVATE_KEY_ID: kid } = config;
  const method = config.EID_CLIENT_AUTH ?? (pem ? 'private_key_jwt' : 'client_secret_basic');

  if (method === 'private_key_jwt') {
    const [, privateKey] = attempt(() => createPrivateKey(pem));
    if (privateKey?.asymmetricKeyType !== 'rsa') {
      throw new Error('Invalid settings: EID_PRIVATE_KEY must be an RSA private key in PEM format');
    }
    const der = privateKey.export({ type: 'pkcs8', format: 'der' });
    return async () =>
      PrivateKeyJwt({ key: await subtle.importKey('pkcs8', der, RS256, false, ['sign']), kid });
  }
  if (!secret) {
    throw new Error(
      'Invalid settings: EID_ISSUER also requires EID_CLIENT_SECRET or EID_PRIVATE_KEY'
    );
  }
  return async () =>
    method === 'client_secret_post' ? ClientSecretPost(secret) : ClientSecretBasic(secret);
}

export function createEidProvider(config: ServerConfig): EidProvider | null {
  if (!hasSettingGroup(config, 'EID_', ['EID_ISSUER', 'EID_CLIENT_ID'])) return null;
  return createOidcEidProvider({
    issuer: config.EID_ISSUER,
    clientId: config.EID_CLIENT_ID,
    loadClientAuth: createClientAuthLoader(config),
    scopes: config.EID_SCOPES ?? DEFAULT_SCOPES,
    acrValues: config.EID_ACR_VALUES,
    personalNumberClaims: config.EID_PERSONAL_NUMBER_CLAIMS ?? DEFAULT_PERSONAL_NUMBER_CLAIMS,
  });
}
