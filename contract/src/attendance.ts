import { z } from 'zod';

import {
  createPageSchema,
  dateSchema,
  idSchema,
  scopedPageQuerySchema,
  titleSchema,
  versionSchema,
} from './common';

const kindSchema = z.enum(['absence', 'pickup']);
const timeSchema = z.iso.time({ precision: -1 });
// PostgreSQL has no year 0000, which ISO 8601 allows.
const noticeDateSchema = dateSchema.regex(/^2/, 'Expected a year from 2000 to 2999');

/** There is no field for a reason, so that a notice invites no health data. */
const noticeFieldsSchema = z.object({
  startDate: noticeDateSchema,
  endDate: noticeDateSchema,
  pickupName: titleSchema,
  /** HH:mm in Europe/Stockholm. */
  pickupTime: timeSchema.nullable(),
});

const noticeContentSchema = noticeFieldsSchema.extend({ kind: kindSchema, childId: idSchema });

export type AttendanceNoticeForm = z.infer<typeof noticeContentSchema>;

function validateNotice(notice: AttendanceNoticeForm, context: z.RefinementCtx): void {
  const { kind, startDate, endDate, pickupName, pickupTime } = notice;
  const isPickup = kind === 'pickup';
  function addIssue(field: string, errorCode: string, message: string): void {
    context.addIssue({ code: 'custom', path: [field], message, params: { errorCode } });
  }

  if (endDate < startDate)
    addIssue('endDate', 'absence_end_before_start', `Must be on or after startDate (${startDate})`);
  if (isPickup && endDate !== startDate)
    addIssue('endDate', 'invalid_input', `Must equal startDate (${startDate}) when kind is pickup`);
  if (isPickup !== (pickupName !== ''))
    addIssue('pickupName', 'pickup_name_required', 'Must be set exactly when kind is pickup');
  if (isPickup !== (pickupTime !== null))
    addIssue('pickupTime', 'pickup_time_required', 'Must be set exactly when kind is pickup');
}

export const attendanceNoticeFormSchema = noticeContentSchema.superRefine(validateNotice);

export const attendanceNoticeCreateSchema = noticeContentSchema
  .extend({
    id: idSchema,
    pickupName: titleSchema.default(''),
    pickupTime: timeSchema.nullable().default(null),
  })
  .superRefine(validateNotice);

export const attendanceNoticeUpdateSchema = noticeFieldsSchema
  .partial()
  .extend({ version: versionSchema });

export const attendanceNoticeSchema = noticeContentSchema
  .extend({
    id: idSchema,
    childName: z.string(),
    groupName: z.string(),
    /** Null for guardians. */
    authorName: z.string().nullable(),
    version: z.number(),
    /** Lists omit cancelled notices. One is readable by id, which the push about it opens. */
    isCancelled: z.boolean(),
  })
  .meta({ id: 'AttendanceNotice' });

/** Without `date`, the list has today's and later notices. */
export const attendanceNoticeQuerySchema = scopedPageQuerySchema.extend({
  date: noticeDateSchema.optional(),
});
export const attendanceNoticePageSchema = createPageSchema(attendanceNoticeSchema);

const attendanceChildSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  groupName: z.string(),
});
export const attendanceChildPageSchema = createPageSchema(attendanceChildSchema);

export const attendanceFeedSchema = z.object({
  todayAttendanceNotices: z.array(attendanceNoticeSchema),
});

export type AttendanceNotice = z.infer<typeof attendanceNoticeSchema>;
export type AttendanceNoticeCreate = z.infer<typeof attendanceNoticeCreateSchema>;
export type AttendanceNoticeUpdate = z.infer<typeof attendanceNoticeUpdateSchema>;
export type AttendanceNoticeQuery = z.infer<typeof attendanceNoticeQuerySchema>;
export type AttendanceChild = z.infer<typeof attendanceChildSchema>;
