import { uniqBy } from 'es-toolkit/array';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftRow } from '../../components/sync/DraftRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useDraftActions } from '../../hooks/draftActions';
import { useAppRuntime, useAuthState } from '../../hooks/runtime';
import { useAllPendingRecords, useDrafts } from '../../hooks/syncQueue';
import { signOut } from '../../services/auth/signOut';
import type { Draft } from '../../types/sync';

function UnsentDraftRow({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { discard } = useDraftActions(draft);
  return (
    <DraftRow
      draft={draft}
      status={t(`draftKinds.${draft.kind}`)}
      trailing={<IconButton icon={Trash} label={t('drafts.discard')} onPress={discard} />}
    />
  );
}

export function SignOutForm(): ReactElement {
  const { t } = useTranslation();
  const runtime = useAppRuntime();
  const hasSavedCredentials = useAuthState(state => state.savedSignIn?.credentials !== undefined);
  const [forgetCredentials, setForgetCredentials] = useState(false);
  const queuedDrafts = useAllPendingRecords().map(record => record.draft);
  const unsentDrafts = uniqBy([...useDrafts(), ...queuedDrafts], draft => draft.id);

  return (
    <>
      {unsentDrafts.length > 0 && (
        <>
          <Notice icon={FilePen} message={t('settings.unsentWarning')} />
          <RowGroup>
            {unsentDrafts.map(draft => (
              <UnsentDraftRow key={draft.id} draft={draft} />
            ))}
          </RowGroup>
        </>
      )}
      {hasSavedCredentials && (
        <Card>
          <SwitchRow
            label={t('settings.forgetCredentials')}
            value={forgetCredentials}
            onChange={setForgetCredentials}
          />
        </Card>
      )}
      <Button
        label={t('settings.confirmSignOut')}
        onPress={() => signOut(runtime, { forgetCredentials })}
      />
    </>
  );
}
