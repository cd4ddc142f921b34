import { fileURLToPath } from 'node:url';

import type { Dependencies } from '@kvist/server/context';
import { runInTransaction } from '@kvist/server/db/query';
import { hashPassword } from '@kvist/server/modules/auth/passwords';
import { importRoster } from '@kvist/server/modules/roster/importRoster';
import { readRosterFile } from '@kvist/server/modules/roster/rosterFile';

import { withPastClock } from './demoContext';
import { DEMO_PASSWORD } from './logins';
import { seedAssessments } from './seedAssessments';
import { seedAssignments } from './seedAssignments';
import { seedAttendance } from './seedAttendance';
import { seedBlog } from './seedBlog';
import { seedDevelopmentTalks } from './seedDevelopmentTalks';
import { seedDocuments } from './seedDocuments';
import { seedHomework } from './seedHomework';
import { seedLearningLog } from './seedLearningLog';
import { seedMessages } from './seedMessages';
import { seedPhotoPermissions } from './seedPhotoPermissions';
import { seedPlans } from './seedPlans';
import { seedWeeklyLetters } from './seedWeeklyLetters';

const ROSTER_AGE_DAYS = 200;

async function seedRoster(dependencies: Dependencies): Promise<void> {
  const roster = await readRosterFile(fileURLToPath(new URL('roster.csv', import.meta.url)));
  await importRoster(withPastClock(dependencies, ROSTER_AGE_DAYS), roster);
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  await dependencies.db('users').whereNotNull('username').update({ passwordHash });
}

/** In order: a seed can use what the earlier ones created. */
const SEEDS = [
  seedRoster,
  seedPhotoPermissions,
  seedBlog,
  seedDocuments,
  seedMessages,
  seedAttendance,
  seedLearningLog,
  seedAssessments,
  seedAssignments,
  seedHomework,
  seedWeeklyLetters,
  seedDevelopmentTalks,
  seedPlans,
];

/** Seeds only a database without people, so that real accounts never get the demo password. */
export async function seedDemoOnce(dependencies: Dependencies): Promise<void> {
  if (await dependencies.db('users').first('id')) return;
  console.log('Creating the demo data...');
  await runInTransaction(dependencies, async transaction => {
    for (const seed of SEEDS) await seed(transaction);
    await transaction.db('sessions').delete();
  });
}
