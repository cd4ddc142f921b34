import { MAX_SEARCH_QUERY_LENGTH } from '@kvist/contract/search';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FileSearch from 'lucide-react-native/icons/file-search';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { listSearchKinds } from './searchKinds';
import { SearchResultRow } from './SearchResultRow';
import { RecordSplitView } from '../../components/layout/RecordSplitView';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { QueryList } from '../../components/ui/QueryList';
import { TextField } from '../../components/ui/TextField';
import { useDebouncedSearch } from '../../hooks/debouncedSearch';
import { useIsOnline } from '../../hooks/network';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { useSearchQuery } from '../../hooks/search';
import type { SearchState } from '../../store/searchStore';
import type { ScreenProps } from '../../types/navigation';

const MIN_QUERY_LENGTH = 2;

function SearchResults({
  selectedId,
  ...search
}: SearchState & { selectedId?: string }): ReactElement {
  const { t } = useTranslation();
  const query = useSearchQuery(search);
  const isOnline = useIsOnline();
  if (!isOnline && !query.data) {
    return (
      <ScrollContent>
        <EmptyState
          icon={WifiOff}
          tone="warning"
          title={t('states.offline')}
          message={t('search.offline')}
        />
      </ScrollContent>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <QueryList
        query={query}
        items={query.data}
        emptyState={{
          icon: SearchX,
          tone: 'secondary',
          title: t('search.noResults'),
          message: t('search.noResultsHint'),
        }}
        renderItem={result => (
          <SearchResultRow
            result={result}
            isSelected={(result.threadId ?? result.id) === selectedId}
          />
        )}
      />
    </KeyboardAvoidingView>
  );
}

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = useScope();
  const { searchStore } = useUserRuntime();
  const search = useStore(searchStore);
  const [text, setText] = useState(search.query);
  const kinds = listSearchKinds(scope);
  // The stored kind can belong to another school or role.
  const activeKind = kinds.find(kind => kind === search.kind);
  const setQuery = useCallback((query: string) => searchStore.setState({ query }), [searchStore]);
  const scheduleSearch = useDebouncedSearch(setQuery);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
  }

  return (
    <RecordSplitView
      placeholder={{ icon: FileSearch, title: t('search.select'), message: t('search.selectHint') }}
    >
      <View className="gap-3 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <IconButton
            icon={ChevronLeft}
            variant="surface"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <TextField
            variant="compact"
            icon={Search}
            label={t('search.field')}
            value={text}
            maxLength={MAX_SEARCH_QUERY_LENGTH}
            autoFocus
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            clearButtonMode="while-editing"
            onChangeText={changeText}
            className="flex-1"
          />
        </View>
        <ChipRow>
          {[undefined, ...kinds].map(kind => (
            <Chip
              key={kind ?? 'all'}
              label={kind ? t(`search.kinds.${kind}`) : t('common.all')}
              isSelected={kind === activeKind}
              onPress={() => searchStore.setState({ kind })}
            />
          ))}
        </ChipRow>
      </View>
      {search.query.length >= MIN_QUERY_LENGTH ? (
        <SearchResults
          query={search.query}
          kind={activeKind}
          selectedId={route.params?.selectedId}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={Search}
            tone="secondary"
            title={t('search.intro', { schoolName: scope.school.name })}
            message={t(`search.introHints.${scope.school.kind}`)}
          />
        </ScrollContent>
      )}
    </RecordSplitView>
  );
}
