import type { ListParams } from './common';

export type CoreScreenParams = {
  Home: undefined;
  Settings: undefined;
  PasswordChange: undefined;
  Drafts: undefined;
  Conflict: { recordId: string };
  GroupMembers: ListParams;
};
