import { z } from 'zod';

import { blogPostSchema } from './blog';
import { pendingPhotoReviewSchema } from './photoPermission';

/** Everything that Home and the tab badges show. Each feature owns one or more keys. */
export const feedSchema = z.object({
  blogPosts: z.array(blogPostSchema),
  unreadBlogPostCount: z.number(),
  pendingPhotoReviews: z.array(pendingPhotoReviewSchema),
});

export type Feed = z.infer<typeof feedSchema>;
