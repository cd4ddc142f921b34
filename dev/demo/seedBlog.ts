import { randomUUID } from 'node:crypto';

import { blogPostCreateSchema } from '@kvist/contract/blog';
import { createRichText } from '@kvist/contract/richText';
import type { Dependencies } from '@kvist/server/context';
import { getBlogPostPublication } from '@kvist/server/modules/blog/queries';
import { createBlogPost } from '@kvist/server/modules/blog/service';
import { createComment } from '@kvist/server/modules/comments/service';
import { markRecordRead } from '@kvist/server/modules/records/readReceipts';

import { DEMO_BLOG_POSTS, type DemoBlogPost } from './blogPosts';
import {
  createDemoContext,
  getDemoGroupId,
  getDemoUserId,
  uploadIllustration,
} from './demoContext';

const EKORREN_READERS = ['jonas.oberg', 'hodan.warsame', 'karin.ek', 'petra.novak', 'malin.holm'];

async function seedPost(dependencies: Dependencies, post: DemoBlogPost): Promise<string> {
  const context = await createDemoContext(dependencies, post);
  const photoTags: Record<string, string[]> = {};
  for (const [illustration, rosterIds] of Object.entries(post.photos)) {
    const mediaId = await uploadIllustration(context, illustration);
    photoTags[mediaId] = [];
    for (const rosterId of rosterIds)
      photoTags[mediaId].push(await getDemoUserId(context, rosterId));
  }
  const input = blogPostCreateSchema.parse({
    id: randomUUID(),
    groupId: await getDemoGroupId(context, post.group),
    audience: post.audience ?? 'group',
    status: post.status,
    title: post.title,
    body: createRichText(post.text),
    mediaIds: Object.keys(photoTags),
    childIds: Object.values(photoTags).flat(),
    goalIds: await context
      .db('goals')
      .whereIn('code', post.goalCodes ?? [])
      .pluck('id'),
    photoTags,
  });
  await createBlogPost(context, input);
  return input.id;
}

export async function seedBlog(dependencies: Dependencies): Promise<void> {
  for (const post of DEMO_BLOG_POSTS) {
    const postId = await seedPost(dependencies, post);
    const { daysAgo, comments = {} } = post;
    for (const [index, [username, body]] of Object.entries(comments).entries()) {
      const context = await createDemoContext(dependencies, {
        username,
        daysAgo,
        time: `${16 + index}:12`,
      });
      await createComment(context, {
        id: randomUUID(),
        parentType: 'blog',
        parentId: postId,
        body,
      });
    }
    if (post.group !== 'Ekorren' || post.status === 'draft') continue;
    for (const username of daysAgo > 2 ? [...EKORREN_READERS, 'maria.berg'] : EKORREN_READERS) {
      const context = await createDemoContext(dependencies, { username, daysAgo, time: '19:30' });
      await markRecordRead(context, await getBlogPostPublication(context, postId));
    }
  }
}
