import { subDays } from 'date-fns/subDays';

import { DELETE_MEDIA_OBJECTS_JOB, purgeUnattachedMedia } from './media';
import { getSessionIdleCutoff } from '../../access/sessionQuery';
import type { Dependencies } from '../../context';
import type { Job } from '../../jobs/job';

async function purgeExpiredCredentials({ db, clock }: Dependencies): Promise<void> {
  const now = clock.getCurrentTime();
  await db('sessions').where('lastUsedAt', '<=', getSessionIdleCutoff(now)).delete();
  await db('activationCodes').where('expiresAt', '<=', now).delete();
}

async function purgeOldAuditEvents({ db, clock, config }: Dependencies): Promise<void> {
  const cutoff = subDays(clock.getCurrentTime(), config.AUDIT_RETENTION_DAYS);
  await db('auditEvents').where('createdAt', '<', cutoff).delete();
}

export const RETENTION_JOBS: Job[] = [
  { name: 'purgeUnattachedMedia', schedule: '30 2 * * *', run: purgeUnattachedMedia },
  { name: 'purgeExpiredCredentials', schedule: '40 2 * * *', run: purgeExpiredCredentials },
  { name: 'purgeOldAuditEvents', schedule: '50 2 * * *', run: purgeOldAuditEvents },
  DELETE_MEDIA_OBJECTS_JOB,
];
