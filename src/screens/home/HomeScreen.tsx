import { toSchoolTime } from '@kvist/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraBanner } from './CameraBanner';
import { HomeActions } from './HomeActions';
import { HomeNews } from './HomeNews';
import { HomeShortcuts } from './HomeShortcuts';
import { HOME_SOURCES, useHomeContext } from './homeSources';
import { RememberMeOffer } from './RememberMeOffer';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useFeedQuery } from '../../hooks/feed';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

function getTimeOfDay(): 'morning' | 'day' | 'evening' {
  const hour = toSchoolTime(new Date()).getHours();
  if (hour < 10) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { user, role, group } = useScope();
  const context = useHomeContext();
  const feedQuery = useFeedQuery();
  const feed = feedQuery.data;

  return (
    <>
      <ScreenHeader
        title={
          role === 'parent'
            ? t('home.title')
            : t(`home.greetings.${getTimeOfDay()}`, { name: getFirstName(user.displayName) })
        }
      />
      <ChildSwitcher />
      <ScrollContent onRefresh={cache.invalidatePaths}>
        {feed && HOME_SOURCES.flatMap(source => source.listPinnedCards?.(context, feed))}
        {role === 'preschoolTeacher' && group && <CameraBanner />}
        <HomeShortcuts />
        <RememberMeOffer />
        {feed && HOME_SOURCES.flatMap(source => source.listSections?.(context, feed))}
        <HomeActions feed={feed} />
        {feed ? <HomeNews feed={feed} /> : <QueryFallback query={feedQuery} />}
      </ScrollContent>
    </>
  );
}
