import { findBlogPostReaders, type RecordReaders } from '../../access/documentationRecipients';
import type { DatabaseContext } from '../../context';
import { findCommentAudience } from '../comments/notifications';
import type { NotificationType } from '../notifications/notificationType';

/** The staff of the post's own group, and the other readers who have commented on it. */
async function findCommentSubscribers(
  context: DatabaseContext,
  parentId: string
): Promise<RecordReaders | undefined> {
  const readers = await findBlogPostReaders(context, parentId);
  if (!readers) return undefined;
  const commenterIds = await context.db('comments').where({ parentId }).pluck('author_id');
  const recipients = readers.recipients.filter(
    ({ userId, role, groupId }) =>
      commenterIds.includes(userId) || (role === 'preschoolTeacher' && groupId === readers.groupId)
  );
  return { schoolId: readers.schoolId, recipients };
}

export const blogPostNotification: NotificationType = {
  name: 'blogPostPublished',
  category: 'blog',
  titles: { sv: 'Nytt inlägg i bloggen', en: 'New blog post' },
  async findAudience(dependencies, id) {
    const readers = await findBlogPostReaders(dependencies, id);
    if (!readers) return undefined;
    const recipients = readers.recipients.filter(({ role }) => role === 'parent');
    return { schoolId: readers.schoolId, target: { kind: 'blog', id }, recipients };
  },
};

export const blogCommentNotification: NotificationType = {
  name: 'blogCommentCreated',
  category: 'blog',
  titles: { sv: 'Ny kommentar i bloggen', en: 'New comment on the blog' },
  findAudience: (dependencies, id) => findCommentAudience(dependencies, id, findCommentSubscribers),
};

export const BLOG_NOTIFICATIONS: NotificationType[] = [
  blogPostNotification,
  blogCommentNotification,
];
