import {
  MAX_DRIVE_QUERY_LENGTH,
  type DriveItem,
  type DriveProviderName,
} from '@kvist/contract/drives';
import { uniqBy, xorBy } from 'es-toolkit/array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DriveConnectPrompt } from './DriveConnectPrompt';
import { DriveItemRow } from './DriveItemRow';
import { useDebouncedSearch } from '../../hooks/debouncedSearch';
import { useDriveItemsQuery } from '../../hooks/drives';
import { getErrorCode } from '../../utils/errors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { QueryList } from '../ui/QueryList';
import { TextField } from '../ui/TextField';

interface DriveBrowserProps {
  provider: DriveProviderName;
  onSubmit: (files: DriveItem[]) => void;
}

export function DriveBrowser({ provider, onSubmit }: DriveBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [directoryPath, setDirectoryPath] = useState<DriveItem[]>([]);
  const [selectedFiles, setSelectedFiles] = useState<DriveItem[]>([]);
  const [searchText, setSearchText] = useState('');
  const scheduleSearch = useDebouncedSearch(setSearchText);
  const directory = directoryPath.at(-1);
  const query = useDriveItemsQuery(
    provider,
    searchText ? { query: searchText } : { parentId: directory?.id }
  );

  function changeDirectory(path: DriveItem[]): void {
    scheduleSearch.cancel();
    setSearchText('');
    setDirectoryPath(path);
  }

  if (getErrorCode(query.error) === 'reconnect_required') {
    return <DriveConnectPrompt provider={provider} variant="reconnect" />;
  }
  return (
    <>
      <View className="gap-3 px-4 pb-3">
        {/* The key empties the field when another directory opens. */}
        <TextField
          key={directory?.id}
          variant="compact"
          icon={Search}
          label={t('drives.search')}
          returnKeyType="search"
          autoCorrect={false}
          maxLength={MAX_DRIVE_QUERY_LENGTH}
          onChangeText={text => scheduleSearch(text.trim())}
        />
        {directory && !searchText && (
          <View className="flex-row items-center gap-3">
            <IconButton
              icon={ChevronLeft}
              variant="surface"
              label={t('drives.parentDirectory')}
              onPress={() => changeDirectory(directoryPath.slice(0, -1))}
            />
            <AppText variant="strong" numberOfLines={1} className="flex-1">
              {directory.name}
            </AppText>
          </View>
        )}
      </View>
      <QueryList
        query={query}
        // A shortcut has the id of its target, which can be in the same list.
        items={query.data && uniqBy(query.data, ({ id }) => id)}
        emptyState={
          searchText
            ? { icon: SearchX, title: t('drives.noMatches'), message: t('drives.noMatchesHint') }
            : { icon: FolderOpen, title: t('drives.emptyDirectory') }
        }
        renderItem={item => (
          <Card>
            <DriveItemRow
              item={item}
              isChecked={selectedFiles.some(({ id }) => id === item.id)}
              onToggleFile={file => setSelectedFiles(xorBy(selectedFiles, [file], ({ id }) => id))}
              onOpenDirectory={subdirectory => changeDirectory([...directoryPath, subdirectory])}
            />
          </Card>
        )}
      />
      <Button
        label={t('attachments.addCount', { count: selectedFiles.length })}
        isDisabled={selectedFiles.length === 0}
        onPress={() => onSubmit(selectedFiles)}
        className="mx-4 mb-4 mt-2"
      />
    </>
  );
}
