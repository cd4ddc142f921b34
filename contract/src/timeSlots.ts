import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

import { createPageSchema, idSchema, instantSchema, titleSchema } from './common';

export const MAX_TIME_SLOT_BATCH_SIZE = 100;
export const DEFAULT_TALK_DURATION_MINUTES = 30;

export const talkDurationSchema = z.int().min(5).max(240);

const timeSlotSchema = z.object({
  id: idSchema,
  startsAt: instantSchema,
  endsAt: instantSchema,
  location: z.string(),
  teacherName: z.string().nullable(),
  /** Guardians are sent free time slots only. */
  booking: z
    .object({ talkId: idSchema, studentName: z.string(), guardianName: z.string() })
    .nullable(),
});

export const timeSlotPageSchema = createPageSchema(timeSlotSchema);

export const timeSlotBatchSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  startTimes: z.array(instantSchema).min(1).max(MAX_TIME_SLOT_BATCH_SIZE),
  durationMinutes: talkDurationSchema.default(DEFAULT_TALK_DURATION_MINUTES),
  location: titleSchema.default(''),
});

export const bookingSchema = z.object({ timeSlotId: idSchema });

export type TimeSlot = z.infer<typeof timeSlotSchema>;
export type TimeSlotBatch = z.infer<typeof timeSlotBatchSchema>;

/** Lists the start of each whole time slot that fits between `start` and `end`. */
export function listTimeSlotStarts(start: Date, end: Date, durationMinutes: number): string[] {
  const timeSlotCount = Math.max(0, Math.floor(differenceInMinutes(end, start) / durationMinutes));
  return Array.from({ length: timeSlotCount }, (_, index) =>
    addMinutes(start, index * durationMinutes).toISOString()
  );
}
