import { upperFirst } from 'es-toolkit/string';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlogFilterSheet } from './BlogFilterSheet';
import { BlogPhotoGrid } from './BlogPhotoGrid';
import { BlogPostList } from './BlogPostList';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { Chip } from '../../components/ui/Chip';
import { CreateButton } from '../../components/ui/CreateButton';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { BlogPostFilter } from '../../hooks/blogPosts';
import { useFormatters } from '../../hooks/format';
import { useIsTablet } from '../../hooks/layout';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

export function BlogListPane({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const { formatPattern } = useFormatters();
  const isTablet = useIsTablet();
  const openScreen = useOpenScreen();
  const [view, setView] = useState<'posts' | 'photos'>('posts');
  const [filter, setFilter] = useState<BlogPostFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const monthLabel = filter.month && upperFirst(formatPattern(`${filter.month}-01`, 'LLLL yyyy'));
  const filterLabel = filter.status ? t(`blog.filters.${filter.status}`) : monthLabel;

  function openEditor(): void {
    // A filter could hide the new post.
    setFilter({});
    openScreen('BlogPostEditor');
  }

  return (
    <>
      <ScreenHeader title={t('blog.title')}>
        <IconButton
          icon={CalendarDays}
          variant="surface"
          label={t('blog.browse')}
          onPress={() => setIsFilterOpen(true)}
        />
      </ScreenHeader>
      <ChildSwitcher />
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl
          value={view}
          onChange={setView}
          options={[
            { value: 'posts', label: t('blog.posts') },
            { value: 'photos', label: t('blog.photos') },
          ]}
        />
        {filterLabel ? (
          <View className="flex-row">
            <Chip
              role="checkbox"
              isSelected
              label={filterLabel}
              trailing={<Icon icon={X} color="primary" size={16} />}
              onPress={() => setFilter({})}
            />
          </View>
        ) : null}
      </View>
      {view === 'posts' ? (
        <BlogPostList filter={filter} selectedId={selectedId} onCreate={group && openEditor} />
      ) : (
        <BlogPhotoGrid filter={filter} />
      )}
      {group && !isTablet && <CreateButton label={t('blog.newPost')} onPress={openEditor} />}
      <BlogFilterSheet
        filter={filter}
        onChange={setFilter}
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
      />
    </>
  );
}
