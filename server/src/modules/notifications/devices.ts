import type { Locale } from '@kvist/contract/auth';
import type { Device } from '@kvist/contract/notifications';

import { getSessionIdleCutoff } from '../../access/sessionQuery';
import type { DatabaseContext, SessionContext } from '../../context';
import { queryRows } from '../../db/query';

interface UserDevice extends Device {
  userId: string;
  locale: Locale;
}

/** Moves the token to the calling session, and removes that session's earlier token. */
export async function saveDevice({ db, session }: SessionContext, device: Device): Promise<void> {
  await queryRows(
    db,
    `with replaced as (
       delete from devices where session_id = :sessionId and push_token <> :pushToken
     )
     insert into devices (push_token, session_id, platform)
     values (:pushToken, :sessionId, :platform)
     on conflict (push_token) do update
       set session_id = excluded.session_id, platform = excluded.platform`,
    { ...device, sessionId: session.id }
  );
}

/** Lists the devices of the users' unexpired sessions. */
export function listDevices(
  { db, clock }: DatabaseContext,
  userIds: string[]
): Promise<UserDevice[]> {
  return queryRows<UserDevice>(
    db,
    `select devices.push_token, devices.platform, sessions.user_id, users.locale
     from sessions
     join devices on devices.session_id = sessions.id
     join users on users.id = sessions.user_id
     where sessions.user_id = any(:userIds) and sessions.last_used_at > :idleCutoff`,
    { userIds, idleCutoff: getSessionIdleCutoff(clock.getCurrentTime()) }
  );
}
