import { useTranslation } from 'react-i18next';

import type { HomeContext, HomeSource } from './homeSource';
import { blogHomeSource } from './sources/blog';
import { peopleHomeSource } from './sources/people';
import { photoPermissionHomeSource } from './sources/photoPermission';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

/** In display order. */
export const HOME_SOURCES: HomeSource[] = [
  blogHomeSource,
  photoPermissionHomeSource,
  peopleHomeSource,
];

export function useHomeContext(): HomeContext {
  const { t } = useTranslation();
  return { t, scope: useScope(), formatters: useFormatters(), openScreen: useOpenScreen() };
}
