import { MAX_PERSON_QUERY_LENGTH } from '@kvist/contract/common';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedSearch } from '../../hooks/debouncedSearch';
import { TextField } from '../ui/TextField';

export function PersonSearchField({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const scheduleSearch = useDebouncedSearch(onSearch);
  return (
    <TextField
      variant="compact"
      icon={Search}
      label={t('admin.search')}
      maxLength={MAX_PERSON_QUERY_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      onChangeText={scheduleSearch}
    />
  );
}
