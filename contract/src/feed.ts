import { z } from 'zod';

import { assessmentFeedSchema } from './assessments';
import { assignmentFeedSchema } from './assignments';
import { attendanceFeedSchema } from './attendance';
import { blogPostSchema } from './blog';
import { developmentTalkFeedSchema } from './developmentTalks';
import { homeworkFeedSchema } from './homework';
import { learningLogFeedSchema } from './learningLog';
import { messageFeedSchema } from './messages';
import { pendingPhotoReviewSchema } from './photoPermission';
import { planFeedSchema } from './plans';
import { weeklyLetterFeedSchema } from './weeklyLetters';

/** Everything that Home and the tab badges show. Each feature owns one or more keys. */
export const feedSchema = z.object({
  blogPosts: z.array(blogPostSchema),
  unreadBlogPostCount: z.number(),
  pendingPhotoReviews: z.array(pendingPhotoReviewSchema),
  ...messageFeedSchema.shape,
  ...attendanceFeedSchema.shape,
  ...assignmentFeedSchema.shape,
  ...homeworkFeedSchema.shape,
  ...weeklyLetterFeedSchema.shape,
  ...developmentTalkFeedSchema.shape,
  ...assessmentFeedSchema.shape,
  ...learningLogFeedSchema.shape,
  ...planFeedSchema.shape,
});

export type Feed = z.infer<typeof feedSchema>;
