import type { PhotoPermissionLevel } from '@kvist/contract/photoPermission';
import type { Dependencies } from '@kvist/server/context';
import { savePhotoPermissionAnswer } from '@kvist/server/modules/photoPermission/answers';

import { createDemoContext } from './demoContext';

/** Every other guardian answers `group`. Null is no answer. */
const ANSWER_EXCEPTIONS: Record<string, PhotoPermissionLevel | null> = {
  'karin.ek': 'ownLog',
  'emre.demir': null,
};

export async function seedPhotoPermissions(dependencies: Dependencies): Promise<void> {
  const links = await dependencies
    .db('guardianLinks')
    .join('users', 'users.id', 'guardianUserId')
    .join('memberships', 'memberships.userId', 'childUserId')
    .where({ role: 'child' })
    .select('username', 'childUserId');
  for (const { username, childUserId } of links) {
    const level = username in ANSWER_EXCEPTIONS ? ANSWER_EXCEPTIONS[username] : 'group';
    if (!level) continue;
    const context = await createDemoContext(dependencies, { username, daysAgo: 190 });
    await savePhotoPermissionAnswer(context, childUserId, { level });
  }
}
