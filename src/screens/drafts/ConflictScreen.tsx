import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VersionCard } from './VersionCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { useApiQuery } from '../../hooks/api';
import { useDraftActions } from '../../hooks/draftActions';
import { useFeedback } from '../../hooks/feedback';
import { useIsTablet } from '../../hooks/layout';
import { usePhotoPermissionCheck } from '../../hooks/photoPermissions';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope, RequestScopeContext } from '../../hooks/scope';
import {
  findConflictItem,
  getConflictSettings,
  getConflictTexts,
  keepLocalVersion,
  keepRemoteVersion,
  listUnconfirmedAttachments,
  mergeVersions,
  remoteRecordSchema,
} from '../../services/sync/conflicts';
import type { ScreenProps } from '../../types/navigation';
import type { Draft, QueueItem } from '../../types/sync';

function ConflictChoice({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, queueRunner } = useUserRuntime();
  const { showSuccess } = useFeedback();
  const { openEditor } = useDraftActions(item.draft);
  const { school, role, groups } = useScope();
  const { confirmUntaggedPhotos } = usePhotoPermissionCheck();
  const isTablet = useIsTablet();
  const query = useApiQuery({ path: item.path, schema: remoteRecordSchema, isCached: false });
  if (!query.data) return <QueryFallback query={query} />;

  const conflict = { item, remote: query.data };
  const texts = getConflictTexts(conflict);
  const settings = getConflictSettings(conflict);

  async function chooseVersion(keepVersion: typeof keepLocalVersion): Promise<void> {
    await keepVersion(sync, conflict);
    void queueRunner.flushSyncQueue();
    showSuccess(t('conflict.resolved'));
    navigation.goBack();
  }

  async function mergeAndEdit(): Promise<void> {
    await mergeVersions(sync, conflict);
    navigation.goBack();
    await openEditor();
  }

  /** The question needs the draft's own school and role. From any other, its editor asks. */
  async function confirmPhotos(): Promise<boolean> {
    const { scope } = item.draft;
    const attachments = listUnconfirmedAttachments(conflict);
    if (scope.role !== 'preschoolTeacher' || attachments.length === 0) return true;
    if (scope.schoolId !== school.id || scope.role !== role) return false;
    const includesDepartment = item.body.audience === 'department';
    return confirmUntaggedPhotos(attachments, { groups, includesDepartment });
  }

  async function chooseLocalVersion(): Promise<void> {
    // The server refuses to turn a published record into a draft.
    const wouldUnpublish = item.body.status === 'draft' && conflict.remote.status === 'published';
    if (!wouldUnpublish && (await confirmPhotos())) await chooseVersion(keepLocalVersion);
    else await mergeAndEdit();
  }

  return (
    <>
      <Notice tone="primary" icon={Info} message={t('conflict.explanation')} />
      <View className={isTablet ? 'flex-row gap-3' : 'gap-3'}>
        <VersionCard
          title={t('conflict.remote')}
          texts={texts.remote}
          settings={settings.remote}
          attachments={query.data.media}
          actionLabel={t('conflict.keepRemote')}
          onChoose={() => chooseVersion(keepRemoteVersion)}
        />
        <VersionCard
          title={t('conflict.local')}
          texts={texts.local}
          settings={settings.local}
          attachments={item.draft.attachments}
          actionLabel={t('conflict.keepLocal')}
          onChoose={chooseLocalVersion}
        />
      </View>
      <Button label={t('conflict.merge')} onPress={mergeAndEdit} />
    </>
  );
}

/** Resolving stores a draft under the record's id, which would replace `draft` and delete its files. */
function NewerDraftPrompt({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openEditor } = useDraftActions(draft);

  function continueDraft(): Promise<void> {
    navigation.goBack();
    return openEditor();
  }

  return (
    <EmptyState
      icon={FilePen}
      title={t('conflict.newerDraft.title')}
      message={t('conflict.newerDraft.message')}
      action={{ label: t('conflict.newerDraft.open'), onPress: continueDraft }}
    />
  );
}

export function ConflictScreen({ route }: ScreenProps<'Conflict'>): ReactElement {
  const { t } = useTranslation();
  const { sync } = useUserRuntime();
  const [item] = useState(() => findConflictItem(sync, route.params.recordId));
  const [storedDraft] = useState(() => sync.drafts.findItem(route.params.recordId));
  const hasNewerDraft = storedDraft !== undefined && !storedDraft.isUnchosenVersion;
  return (
    <>
      <ScreenHeader title={t('conflict.title')} />
      <ScrollContent>
        {hasNewerDraft && <NewerDraftPrompt draft={storedDraft} />}
        {!hasNewerDraft && item && (
          <RequestScopeContext value={item.draft.scope}>
            <ConflictChoice item={item} />
          </RequestScopeContext>
        )}
      </ScrollContent>
    </>
  );
}
