import { profileSchema, type Profile } from '@kvist/contract/auth';

import { getUserKeyPrefix } from '../../store/storageKeys';
import type { DeviceServices } from '../device/deviceServices';

function getProfileKey(userId: string): string {
  return `${getUserKeyPrefix(userId, 'cache')}profile`;
}

/** The cached profile is what lets a remembered user sign in offline. */
export function saveCachedProfile(
  { storage }: DeviceServices,
  { user, schools }: Profile
): Promise<void> {
  return storage.setItem(getProfileKey(user.id), JSON.stringify({ user, schools }));
}

export async function findCachedProfile(
  { storage }: DeviceServices,
  userId: string
): Promise<Profile | undefined> {
  const json = await storage.getItem(getProfileKey(userId));
  return profileSchema.safeParse(JSON.parse(json ?? 'null')).data;
}

/** One key per school and role. When a key disappears, the cache holds records that it must not. */
export function listRoleKeys(schools: Profile['schools']): string[] {
  return schools.flatMap(({ id, roles }) => roles.map(role => `${id} ${role}`));
}

/** expo-image cannot evict single images, so every cached image and document goes. */
export async function clearMediaCaches({ images, documents }: DeviceServices): Promise<void> {
  await Promise.all([images.clearCache(), documents.clearCache()]);
}

/** Deletes the user's cached records and all cached media. Drafts and queue items stay. */
export async function clearUserCache(services: DeviceServices, userId: string): Promise<void> {
  const keys = await services.storage.listKeys(getUserKeyPrefix(userId, 'cache'));
  await Promise.all(keys.map(key => services.storage.removeItem(key)));
  await clearMediaCaches(services);
}
