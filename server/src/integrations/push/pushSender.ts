import type { Device, PushData } from '@kvist/contract/notifications';

export interface Push extends Device {
  title: string;
  body: string;
  data: PushData;
}

/** `unregistered` means that the platform will never accept the token again. */
export type PushResult = 'sent' | 'unregistered';

export interface PushSender {
  /** Rejects when a later attempt may succeed. */
  sendPush(push: Push): Promise<PushResult>;
}
