import {
  dispatchNotification,
  dispatchPayloadSchema,
  SEND_JOB_NAME,
  sendPayloadSchema,
  sendPush,
} from './delivery';
import { DISPATCH_JOB_NAME } from './enqueueNotification';
import type { Job } from '../../jobs/job';

export const NOTIFICATION_JOBS: Job[] = [
  {
    name: DISPATCH_JOB_NAME,
    run: (dependencies, payload) =>
      dispatchNotification(dependencies, dispatchPayloadSchema.parse(payload)),
  },
  {
    name: SEND_JOB_NAME,
    run: (dependencies, payload) => sendPush(dependencies, sendPayloadSchema.parse(payload)),
  },
];
