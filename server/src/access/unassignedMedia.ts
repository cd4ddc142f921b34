import { isStaffRole } from '@kvist/contract/roles';

import type { RecordAccess } from './recordAccess';
import { buildSql } from '../db/query';

export const unassignedMediaAccess: RecordAccess = {
  type: 'unassignedMedia',
  table: 'unassigned_media_batches',
  buildReadFilter: ({ db, principal }) =>
    buildSql(db, 'unassigned_media_batches.group_id = any(:groupIds)', {
      groupIds: isStaffRole(principal.role) ? principal.groupIds : [],
    }),
};
