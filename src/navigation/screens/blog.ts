import Images from 'lucide-react-native/icons/images';

import { BlogPostEditorScreen } from '../../screens/blog/BlogPostEditorScreen';
import { BlogScreen } from '../../screens/blog/BlogScreen';
import { UnassignedPhotosScreen } from '../../screens/blog/UnassignedPhotosScreen';
import { ChildProfileScreen } from '../../screens/photoPermission/ChildProfileScreen';
import { PhotoPermissionsScreen } from '../../screens/photoPermission/PhotoPermissionsScreen';
import { PhotoReviewScreen } from '../../screens/photoPermission/PhotoReviewScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const BLOG_SCREENS = {
  Blog: {
    component: BlogScreen,
    notificationKinds: ['blog'],
    tab: { labelKey: 'blog.title', icon: Images, getBadgeCount: feed => feed.unreadBlogPostCount },
  },
  BlogPostEditor: {
    component: BlogPostEditorScreen,
    isEditor: true,
    create: { labelKey: 'blog.newPost', icon: Images, roles: ['preschoolTeacher'] },
  },
  UnassignedPhotos: { component: UnassignedPhotosScreen },
  ChildProfile: { component: ChildProfileScreen, notificationKinds: ['childProfile'] },
  PhotoPermissions: { component: PhotoPermissionsScreen },
  PhotoReview: { component: PhotoReviewScreen },
} satisfies Partial<ScreenDefinitions>;
