import type { Feed } from '@kvist/contract/feed';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { Formatters } from '../../hooks/format';
import type { OpenScreen } from '../../hooks/navigation';
import type { Scope } from '../../hooks/scope';
import type { Tone } from '../../theme/tokens';
import type { ScreenRoute } from '../../types/navigation';

/** A shortcut, or a row of something that needs the user's action. */
export interface HomeLink {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  tone: Tone;
  route: ScreenRoute;
}

export interface HomeNewsItem {
  /** An ISO instant; the newest item is shown first. */
  sortAt: string;
  /** Has a `key`. */
  element: ReactElement;
}

export interface HomeContext {
  scope: Scope;
  t: TFunction;
  formatters: Formatters;
  openLink: OpenScreen;
}

/** What one feature adds to Home. */
export interface HomeSource {
  /** Shown above everything else. Each has a `key`. */
  listPinnedCards?(context: HomeContext, feed: Feed): ReactElement[];
  listShortcuts?(context: HomeContext): HomeLink[];
  /** Shown between the shortcuts and the actions. Each has a `key`. */
  listSections?(context: HomeContext, feed: Feed): ReactElement[];
  listActions?(context: HomeContext, feed: Feed): HomeLink[];
  listNews?(context: HomeContext, feed: Feed): HomeNewsItem[];
}
