import { z } from 'zod';

import {
  createIdListSchema,
  createPageSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  scopedPageQuerySchema,
  titleSchema,
} from './common';
import { attachmentDetailsSchema, mediaIdsSchema, mediaSchema } from './media';
import { roleSchema } from './roles';

const MAX_MESSAGE_LENGTH = 5000;
const MAX_PARTICIPANT_COUNT = 10;
const MAX_BROADCAST_GROUP_COUNT = 100;

const subjectSchema = titleSchema.min(1);
const bodySchema = z.string().trim().max(MAX_MESSAGE_LENGTH);
const attachmentInputSchema = attachmentDetailsSchema.extend({
  attachmentIds: mediaIdsSchema.default([]),
});

const contactSchema = z.object({ id: idSchema, displayName: z.string(), role: roleSchema });
export const contactQuerySchema = z.object({ childId: idSchema });
export const contactPageSchema = createPageSchema(contactSchema);

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    senderId: idSchema.nullable(),
    senderName: z.string().nullable(),
    isFromStaff: z.boolean(),
    body: z.string(),
    attachmentIds: z.array(idSchema),
    media: z.array(mediaSchema),
    sentAt: instantSchema,
    isWithdrawn: z.boolean(),
    /** Staff get every reader but the sender. Others get at most their own id. */
    readBy: z.array(idSchema),
    /** For a message from the caller's side of the thread: the other side has read it. */
    isReadByRecipient: z.boolean(),
  })
  .meta({ id: 'Message' });

export const messageFormSchema = z.object({ threadId: idSchema, body: bodySchema });
export const messageCreateSchema = messageFormSchema.extend({
  ...attachmentInputSchema.shape,
  id: idSchema,
});
export const messageQuerySchema = pageQuerySchema.extend({ threadId: idSchema });
export const messagePageSchema = createPageSchema(messageSchema);

export const threadSchema = z
  .object({
    id: idSchema,
    subject: z.string(),
    childId: idSchema,
    childName: z.string(),
    /** Set when the group's team is the school side. Otherwise that is one of `participants`. */
    groupId: idSchema.nullable(),
    groupName: z.string().nullable(),
    participantIds: z.array(idSchema),
    /** The named people who can read the thread now. */
    participants: z.array(contactSchema),
    broadcastId: idSchema.nullable(),
    /** `body` is truncated. */
    lastMessage: messageSchema
      .pick({ senderId: true, senderName: true, isFromStaff: true, body: true, isWithdrawn: true })
      .nullable(),
    lastMessageAt: instantSchema,
    version: z.number(),
    unreadCount: z.number(),
    isArchived: z.boolean(),
    needsConfirmation: z.boolean(),
    canReply: z.boolean(),
  })
  .meta({ id: 'Thread' });

export const threadFormSchema = z.object({
  childId: idSchema,
  groupId: idSchema.nullish(),
  /** When staff omit it, each of the child's guardians gets a separate thread. */
  participantIds: createIdListSchema(MAX_PARTICIPANT_COUNT).nullish(),
  /** Staff only. Opens one thread per participant; the response is the first. */
  opensSeparateThreads: z.boolean(),
  subject: subjectSchema,
  /** The first message. */
  body: bodySchema,
});
export const threadCreateSchema = threadFormSchema.extend({
  ...attachmentInputSchema.shape,
  id: idSchema,
  opensSeparateThreads: z.boolean().default(false),
  body: bodySchema.default(''),
});
export const threadQuerySchema = scopedPageQuerySchema.extend({
  status: z.enum(['unread', 'archived']).optional(),
});
/** The newest message that the reader has seen. By default the thread's newest. */
export const threadReadSchema = z.object({ messageId: idSchema.optional() });
export const threadPageSchema = createPageSchema(threadSchema);

const broadcastSummarySchema = z.object({
  id: idSchema,
  subject: z.string(),
  isImportant: z.boolean(),
  createdAt: instantSchema,
  /** Guardians in the caller's groups. */
  recipientCount: z.number(),
  readCount: z.number(),
});

const broadcastRecipientSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  childName: z.string(),
  threadId: idSchema,
  /** False when the thread belongs to the team of a sibling's group. */
  canReadThread: z.boolean(),
  status: z.enum(['unread', 'unconfirmed', 'read']),
  hasReply: z.boolean(),
  remindedAt: instantSchema.nullable(),
});

export const broadcastSchema = broadcastSummarySchema
  .extend({
    groupIds: z.array(idSchema),
    groupNames: z.array(z.string()),
    authorId: idSchema.nullable(),
    authorName: z.string().nullable(),
    body: z.string(),
    attachmentIds: z.array(idSchema),
    media: z.array(mediaSchema),
    recipients: z.array(broadcastRecipientSchema),
  })
  .meta({ id: 'Broadcast' });

export const broadcastFormSchema = z.object({
  groupIds: createIdListSchema(MAX_BROADCAST_GROUP_COUNT).min(1),
  subject: subjectSchema,
  body: bodySchema.min(1),
  isImportant: z.boolean(),
});
export const broadcastCreateSchema = broadcastFormSchema.extend({
  ...attachmentInputSchema.shape,
  id: idSchema,
  isImportant: z.boolean().default(false),
});
export const broadcastQuerySchema = scopedPageQuerySchema.omit({ childId: true });
export const broadcastPageSchema = createPageSchema(broadcastSummarySchema);
export const reminderResultSchema = z.object({ remindedCount: z.number() });

const pendingThreadSchema = threadSchema
  .pick({ id: true, subject: true, childName: true, unreadCount: true, needsConfirmation: true })
  .extend({ broadcastBody: z.string().nullable() });

export const messageFeedSchema = z.object({
  unreadMessageCount: z.number(),
  /** Threads that are unread or need confirmation. */
  pendingThreads: z.array(pendingThreadSchema),
  /** Staff only. */
  recentBroadcasts: z.array(broadcastSummarySchema),
});

export type Contact = z.infer<typeof contactSchema>;
export type Message = z.infer<typeof messageSchema>;
export type MessageForm = z.infer<typeof messageFormSchema>;
export type MessageCreate = z.infer<typeof messageCreateSchema>;
export type MessageQuery = z.infer<typeof messageQuerySchema>;
export type Thread = z.infer<typeof threadSchema>;
export type ThreadForm = z.infer<typeof threadFormSchema>;
export type ThreadCreate = z.infer<typeof threadCreateSchema>;
export type ThreadQuery = z.infer<typeof threadQuerySchema>;
export type Broadcast = z.infer<typeof broadcastSchema>;
export type BroadcastSummary = z.infer<typeof broadcastSummarySchema>;
export type BroadcastRecipient = z.infer<typeof broadcastRecipientSchema>;
export type BroadcastForm = z.infer<typeof broadcastFormSchema>;
export type BroadcastCreate = z.infer<typeof broadcastCreateSchema>;
export type BroadcastQuery = z.infer<typeof broadcastQuerySchema>;
export type ReminderResult = z.infer<typeof reminderResultSchema>;
export type PendingThread = z.infer<typeof pendingThreadSchema>;
export type MessageFeed = z.infer<typeof messageFeedSchema>;
