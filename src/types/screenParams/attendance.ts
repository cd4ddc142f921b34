export type AttendanceScreenParams = Record<never, never>;
