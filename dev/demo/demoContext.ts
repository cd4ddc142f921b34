import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { SchoolKind } from '@kvist/contract/roles';
import { addDaysToDate, toSchoolDate, toSchoolInstant } from '@kvist/contract/time';
import { authenticatePrincipal } from '@kvist/server/access/authenticate';
import type { Dependencies, RequestContext } from '@kvist/server/context';
import { createSession } from '@kvist/server/modules/auth/sessions';
import { createMedia } from '@kvist/server/modules/media/service';
import { min } from 'date-fns/min';
import { memoize } from 'es-toolkit';
import sharp from 'sharp';

export interface DemoActor {
  username: string;
  daysAgo: number;
  /** HH:mm in Stockholm. A time later today becomes the present. */
  time?: string;
  /** Needed for a user who belongs to both schools. */
  schoolKind?: SchoolKind;
}

/** Returns dependencies whose clock stands still at a past time. */
export function withPastClock(
  dependencies: Dependencies,
  daysAgo: number,
  time: string = '08:00'
): Dependencies {
  const now = dependencies.clock.getCurrentTime();
  const instant = min([now, toSchoolInstant(addDaysToDate(toSchoolDate(now), -daysAgo), time)]);
  return { ...dependencies, clock: { getCurrentTime: () => instant } };
}

/** Builds the context of a request by a demo user, so that seeds go through the real services. */
export async function createDemoContext(
  dependencies: Dependencies,
  { username, daysAgo, time, schoolKind = 'preschool' }: DemoActor
): Promise<RequestContext> {
  const pastDependencies = withPastClock(dependencies, daysAgo, time);
  const user = await dependencies.db('users').where({ username }).first('id');
  const { token, schools } = await createSession(pastDependencies, user.id);
  const school = schools.find(({ kind }) => kind === schoolKind) ?? schools[0];
  const headers = { authorization: `Bearer ${token}`, 'x-school-id': school.id };
  return authenticatePrincipal(pastDependencies, headers, school.roles);
}

/** In the demo roster, a child's id is their first name in lower case. */
export async function getDemoUserId({ db }: Dependencies, rosterId: string): Promise<string> {
  return (await db('users').where({ rosterId }).first('id')).id;
}

export async function getDemoGroupId({ db }: Dependencies, name: string): Promise<string> {
  return (await db('groups').where({ name }).first('id')).id;
}

const rasterizeIllustration = memoize((name: string) =>
  sharp(fileURLToPath(new URL(`../illustrations/${name}.svg`, import.meta.url)))
    .resize({ width: 1200 })
    .jpeg({ quality: 92 })
    .toBuffer()
);

/** Uploads an illustration as a photo, and returns its media id. */
export async function uploadIllustration(context: RequestContext, name: string): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'kvist-demo-'));
  const fileName = `${name}.jpg`;
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, await rasterizeIllustration(name));
  const { record } = await createMedia(
    context,
    { id: randomUUID(), fileName, source: 'camera' },
    filePath
  );
  await rm(directory, { recursive: true });
  return record.id;
}
