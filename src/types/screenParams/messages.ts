import type { ListParams } from './common';

export type MessageScreenParams = {
  Messages: ListParams;
};
