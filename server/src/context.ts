import type { EventEmitter } from 'node:events';

import type { NotificationCategory } from '@kvist/contract/notifications';
import type { Role, SchoolKind } from '@kvist/contract/roles';
import type { Knex } from 'knex';
import type { Logger } from 'pino';

import type { CliConfig, ServerConfig } from './config';
import type { DriveProviders } from './integrations/drives/driveProvider';
import type { EidProvider } from './integrations/eid/eidProvider';
import type { PushSender } from './integrations/push/pushSender';
import type { MediaStorage } from './integrations/storage/mediaStorage';

export interface Clock {
  getCurrentTime(): Date;
}

/** The part of the dependencies that the API, jobs and the CLI all have. */
export interface DatabaseContext {
  db: Knex;
  clock: Clock;
}

export interface CliContext extends DatabaseContext {
  config: CliConfig;
}

export interface ResourceChange {
  resource: NotificationCategory;
  userIds: string[];
}

export interface Dependencies extends DatabaseContext {
  config: ServerConfig;
  logger: Logger;
  /** The socket server forwards these to the users' open apps. */
  changeEvents: EventEmitter<{ change: [ResourceChange] }>;
  mediaStorage: MediaStorage;
  driveProviders: DriveProviders;
  eidProvider: EidProvider | null;
  pushSender: PushSender | null;
}

export interface AuthenticatedSession {
  id: string;
  userId: string;
}

/** A child's past or present membership of a group. */
export interface MembershipPeriod {
  childId: string;
  groupId: string;
  startsAt: string;
  endsAt: string | null;
  isActive: boolean;
}

export interface Principal {
  /** The acting user. In child mode this is the child, and `session.userId` is the adult. */
  userId: string;
  schoolId: string;
  schoolKind: SchoolKind;
  role: Role;
  /** In child mode: the role of the adult who started it. */
  adultRole: Role | null;
  /** Staff: their own groups. Others: the present groups of `childIds`. */
  groupIds: string[];
  /** Staff: the children in their groups. Guardians: linked children. Otherwise the user. */
  childIds: string[];
  /** The periods of `childIds`. Empty for staff and administrators. */
  membershipPeriods: MembershipPeriod[];
}

export interface SessionContext extends Dependencies {
  session: AuthenticatedSession;
}

export interface RequestContext extends SessionContext {
  principal: Principal;
}
