import { blogPostAccess } from '../../access/blog';
import type { Job } from '../../jobs/job';
import { purgeDeletedRecords } from '../records/deletion';

export const BLOG_JOBS: Job[] = [
  {
    name: 'purgeDeletedBlogPosts',
    schedule: '0 2 * * *',
    run: dependencies => purgeDeletedRecords(dependencies, blogPostAccess),
  },
];
