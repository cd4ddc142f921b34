import type { WeeklyLetter, WeeklyLetterForm } from '@kvist/contract/weeklyLetters';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyLetterRow } from './WeeklyLetterRow';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { usePendingRecords } from '../../hooks/syncQueue';
import { useWeeklyLettersQuery } from '../../hooks/weeklyLetters';
import { mergePendingRecords } from '../../utils/pendingRecords';
import { RestoreButton } from '../groupMaterial/RestoreButton';
import { ViewChips } from '../groupMaterial/ViewChips';
import { PendingRecordList } from '../sync/PendingRecordList';
import { CreateButton } from '../ui/CreateButton';
import type { EmptyStateProps } from '../ui/EmptyState';
import { QueryList } from '../ui/QueryList';

const VIEWS = ['all', 'draft', 'deleted'] as const;

export function WeeklyLetterList({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { group } = useScope();
  const openScreen = useOpenScreen();
  const selectId = useSelectId();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const query = useWeeklyLettersQuery(view === 'all' ? undefined : view);
  const pendingLetters = usePendingRecords<WeeklyLetterForm>('weeklyLetter').filter(
    ({ draft }) => draft.values.groupId === group?.id
  );
  const { items, pending } = mergePendingRecords(query.data, pendingLetters);
  const openEditor = (): void => openScreen('WeeklyLetterEditor');

  function getEmptyState(): EmptyStateProps {
    if (view !== 'all') return { icon: Mail, title: t('weeklyLetters.noMatches') };
    return {
      icon: Mail,
      title: t('weeklyLetters.empty'),
      message: t(group ? 'weeklyLetters.emptyForStaff' : 'weeklyLetters.emptyForReader'),
      action: group && { label: t('weeklyLetters.create'), icon: Plus, onPress: openEditor },
    };
  }

  function renderLetter(letter: WeeklyLetter): ReactElement {
    const { id, deletedAt } = letter;
    return deletedAt ? (
      <WeeklyLetterRow
        letter={letter}
        trailing={<RestoreButton kind="weeklyLetters" recordId={id} />}
      />
    ) : (
      <WeeklyLetterRow
        letter={letter}
        isSelected={id === selectedId}
        onPress={() => selectId(id)}
      />
    );
  }

  return (
    <>
      {group && (
        <ViewChips
          options={VIEWS.map(value => ({ value, label: t(`weeklyLetters.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <QueryList
        query={query}
        items={items}
        renderItem={renderLetter}
        header={<PendingRecordList records={pending} />}
        emptyState={pending.length === 0 ? getEmptyState() : undefined}
      />
      {group && <CreateButton label={t('weeklyLetters.new')} onPress={openEditor} />}
    </>
  );
}
