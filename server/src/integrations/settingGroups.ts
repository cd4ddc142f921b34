import type { ServerConfig } from '../config';

/**
 * Returns false when no setting starts with `prefix`, which turns the integration off. Throws when
 * some do but one of `requiredNames` is missing.
 */
export function hasSettingGroup<Name extends keyof ServerConfig>(
  config: ServerConfig,
  prefix: string,
  requiredNames: Name[]
): config is ServerConfig & Required<Pick<ServerConfig, Name>> {
  const presentName = Object.keys(config).find(name => name.startsWith(prefix));
  if (!presentName) return false;
  const missingNames = requiredNames.filter(name => config[name] === undefined);
  if (missingNames.length === 0) return true;
  throw new Error(
    `Invalid settings (see .env.example): ${presentName} also requires ${missingNames.join(', ')}`
  );
}
