import type { AttendanceChild } from '@kvist/contract/attendance';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonSearchField } from '../../components/people/PersonSearchField';
import { Card } from '../../components/ui/Card';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { FieldError } from '../../components/ui/FieldError';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { Sheet } from '../../components/ui/Sheet';
import { useAttendanceChildrenQuery } from '../../hooks/attendance';
import { useScope } from '../../hooks/scope';

interface ChildListProps {
  selectedId: string | undefined;
  onSelect: (child: AttendanceChild) => void;
}

function ChildList({ selectedId, onSelect }: ChildListProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useAttendanceChildrenQuery(searchText);
  return (
    <>
      <View className="px-4 pb-3">
        <PersonSearchField onSearch={setSearchText} />
      </View>
      <QueryList
        key={searchText}
        query={query}
        items={query.data}
        emptyState={{ icon: Search, title: t('admin.noPeople') }}
        renderItem={child => (
          <Card>
            <ChoiceRow
              title={child.displayName}
              subtitle={child.groupName}
              isChecked={child.id === selectedId}
              onPress={() => onSelect(child)}
            />
          </Card>
        )}
      />
    </>
  );
}

interface ChildFieldProps {
  onChange: (childId: string) => void;
  isInvalid: boolean;
}

/** Selects one of the children whom the user can report for. */
export function ChildField({ onChange, isInvalid }: ChildFieldProps): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedChild, setSelectedChild] = useState<AttendanceChild>();
  const title = t(`messages.childLabel.${school.kind}`);

  function selectChild(child: AttendanceChild): void {
    setIsOpen(false);
    setSelectedChild(child);
    onChange(child.id);
  }

  return (
    <>
      <Card>
        <ListRow
          title={title}
          subtitle={selectedChild?.displayName}
          leading={<Icon icon={UserRound} size={22} />}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <FieldError message={isInvalid ? t('messages.childRequired') : undefined} />
      <Sheet title={title} layout="list" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChildList selectedId={selectedChild?.id} onSelect={selectChild} />
      </Sheet>
    </>
  );
}
