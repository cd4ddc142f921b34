import { MAX_PERSON_QUERY_LENGTH } from '@kvist/contract/admin';
import { debounce } from 'es-toolkit/function';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/ui/TextField';

const SEARCH_DELAY_MS = 250;

export function PersonSearchField({
  onSearch,
}: {
  onSearch: (text: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const scheduleSearch = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);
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
