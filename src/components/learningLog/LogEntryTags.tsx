import type { LogEntry } from '@kvist/contract/learningLog';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFirstName } from '../../utils/names';
import { AreaTags } from '../goals/AreaTags';
import { Tag } from '../ui/Tag';

export function LogEntryTags({ entry }: { entry: LogEntry }): ReactElement | null {
  const { t } = useTranslation();
  const { authorKind, goals, otherCopyCount = 0 } = entry;
  const isDraft = entry.status === 'draft';
  if (authorKind === 'staff' && !isDraft && goals.length === 0 && otherCopyCount === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {isDraft && <Tag label={t('learningLog.statuses.draft')} />}
      {entry.isAwaitingApproval && (
        <Tag icon={EyeOff} tone="danger" label={t('learningLog.statuses.awaitingApproval')} />
      )}
      {authorKind === 'owner' && (
        <Tag
          icon={FaceSlightlySmiling}
          tone="warning"
          label={t('learningLog.ownEntry', { name: getFirstName(entry.ownerName) })}
        />
      )}
      {authorKind === 'guardian' && (
        <Tag icon={House} tone="secondary" label={t('learningLog.authors.guardian')} />
      )}
      <AreaTags goals={goals} />
      {otherCopyCount > 0 && (
        <Tag icon={Users} label={t('learningLog.copyCount', { logCount: otherCopyCount + 1 })} />
      )}
    </View>
  );
}
