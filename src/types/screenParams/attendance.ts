import type { ListParams } from './common';

export type AttendanceScreenParams = {
  /** `selectedId` is a notice's id, or the kind of a new notice. */
  Attendance: ListParams;
};
