import type { Feed } from '@kvist/contract/feed';
import type { Role } from '@kvist/contract/roles';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { ScreenName, ScreenProps } from '../types/navigation';

interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Needed by the screens that config/tabs.ts names. */
  tab?: { labelKey: ParseKeys; icon: LucideIcon; getBadgeCount?: (feed: Feed) => number };
  /** An editor slides up over the tabs and handles the bottom safe area itself. */
  isEditor?: boolean;
  /** A notification of one of these kinds opens the screen, with its id as `selectedId`. */
  notificationKinds?: string[];
  /** Lists the screen under the side rail's plus button for `roles`. */
  create?: { labelKey: ParseKeys; icon: LucideIcon; roles: readonly Role[] };
}

export type ScreenDefinitions = { [Name in ScreenName]: ScreenDefinition<Name> };
