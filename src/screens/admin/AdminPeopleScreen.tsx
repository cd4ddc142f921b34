import {
  personCategorySchema,
  type PersonCategory,
  type RosterPerson,
} from '@kvist/contract/admin';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryChips } from './CategoryChips';
import { PersonDetail } from './PersonDetail';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { PersonSearchField } from '../../components/people/PersonSearchField';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Tag } from '../../components/ui/Tag';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useRosterPeopleQuery } from '../../hooks/roster';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

function PersonCard({
  person,
  isSelected,
}: {
  person: RosterPerson;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const selectId = useSelectId();
  return (
    <Card isSelected={isSelected}>
      <ListRow
        title={person.displayName}
        subtitle={person.roles.map(role => t(`roles.${role}`)).join(' · ')}
        leading={<Avatar name={person.displayName} />}
        isSelected={isSelected}
        onPress={() => selectId(person.id)}
      >
        {(person.hasNeverSignedIn || person.isProtected) && (
          <View className="flex-row flex-wrap gap-1.5 pt-1">
            {person.hasNeverSignedIn && <Tag label={t('admin.neverSignedIn')} />}
            {person.isProtected && (
              <Tag tone="warning" icon={ShieldAlert} label={t('people.protected')} />
            )}
          </View>
        )}
      </ListRow>
    </Card>
  );
}

export function AdminPeopleScreen({ route }: ScreenProps<'AdminPeople'>): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const openScreen = useOpenScreen();
  const { selectedId, category } = route.params ?? {};
  const [searchText, setSearchText] = useState('');
  const query = useRosterPeopleQuery({ category, query: searchText.trim() || undefined });

  function getCategoryLabel(value: PersonCategory): string {
    return value === 'children' ? t(`admin.children.${school.kind}`) : t(`admin.${value}`);
  }

  return (
    <SplitView
      detail={selectedId && <PersonDetail key={selectedId} id={selectedId} />}
      placeholder={{
        icon: ContactRound,
        title: t('admin.selectPerson'),
        message: t('admin.selectPersonHint'),
      }}
    >
      <ScreenHeader title={t('admin.people')} />
      <View className="px-4 pb-3">
        <PersonSearchField onSearch={setSearchText} />
      </View>
      <QueryList
        key={searchText}
        query={query}
        items={query.data}
        header={
          <View className="pb-3">
            <CategoryChips
              categories={personCategorySchema.options}
              value={category}
              getLabel={getCategoryLabel}
              onChange={value => openScreen('AdminPeople', { category: value })}
            />
          </View>
        }
        emptyState={{ icon: Search, title: t('admin.noPeople'), message: t('admin.noPeopleHint') }}
        renderItem={person => <PersonCard person={person} isSelected={person.id === selectedId} />}
      />
    </SplitView>
  );
}
