import type { Profile, School } from '@kvist/contract/auth';

import type { DatabaseContext } from '../../context';
import { queryRows } from '../../db/query';

export async function getProfile({ db, clock }: DatabaseContext, userId: string): Promise<Profile> {
  const [user] = await queryRows<Profile['user']>(
    db,
    'select id, display_name, locale, e_id_linked, created_at from users where id = :userId',
    { userId }
  );
  const schools = await queryRows<School>(
    db,
    `select schools.id, schools.name, schools.kind, array_agg(role order by role) as roles
     from (
       select school_id, role from active_memberships(:now) where user_id = :userId
       union
       select child.school_id, 'parent' from active_guardian_links(:now) link
       join active_child_memberships(:now) child on child.user_id = link.child_user_id
       where link.guardian_user_id = :userId
     ) school_roles
     join schools on schools.id = school_roles.school_id
     group by schools.id order by schools.name`,
    { userId, now: clock.getCurrentTime() }
  );
  return { user, schools };
}
