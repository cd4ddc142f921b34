import { randomUUID } from 'node:crypto';

import { blogPostCreateSchema } from '@kvist/contract/blog';
import { createRichText } from '@kvist/contract/richText';
import type { Dependencies } from '@kvist/server/context';
import { createBlogPost } from '@kvist/server/modules/blog/service';
import { createMedia } from '@kvist/server/modules/media/service';

import { createDemoContext, getDemoGroupId } from './demoContext';
import { DEMO_DRIVE_ENTRIES, getDemoFilePath, isIllustration } from './driveFiles';

/** Publishes a post with one document of each format that the viewer renders. */
export async function seedDocuments(dependencies: Dependencies): Promise<void> {
  const context = await createDemoContext(dependencies, {
    username: 'sara.lind',
    daysAgo: 3,
    time: '07:45',
  });
  const mediaIds: string[] = [];
  for (const { name, source } of DEMO_DRIVE_ENTRIES.google) {
    if (!source || isIllustration(source)) continue;
    const id = randomUUID();
    await createMedia(context, { id, fileName: name, source: 'drive' }, getDemoFilePath(source));
    mediaIds.push(id);
  }
  const post = blogPostCreateSchema.parse({
    id: randomUUID(),
    groupId: await getDemoGroupId(context, 'Ekorren'),
    audience: 'group',
    title: 'Från föräldramötet',
    body: createRichText(
      'Tack för i går! Här är bildspelet, matsedeln och packlistan som vi lovade.'
    ),
    mediaIds,
  });
  await createBlogPost(context, post);
}
