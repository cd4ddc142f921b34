import type { PendingThread } from '@kvist/contract/messages';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useThreadActionMutation } from '../../hooks/messages';
import { useOpenLink } from '../../hooks/navigation';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

export function ImportantBroadcastCard({ thread }: { thread: PendingThread }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const mutation = useThreadActionMutation(thread.id);
  return (
    <View className="gap-1.5 rounded-card border border-warning bg-warning-tint p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={Megaphone} color="warning" size={18} />
        <AppText variant="label" color="warning" className="shrink">
          {t('broadcasts.important')}
        </AppText>
      </View>
      <AppText role="heading" variant="heading">
        {thread.subject}
      </AppText>
      <AppText>{thread.broadcastBody}</AppText>
      <View className="flex-row flex-wrap gap-2 pt-1.5">
        <Button
          size="small"
          icon={Check}
          label={t('broadcasts.confirm')}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate('confirm')}
          className="grow"
        />
        <Button
          variant="outline"
          size="small"
          label={t('broadcasts.open')}
          onPress={() => openLink('Messages', { selectedId: thread.id })}
          className="grow"
        />
      </View>
    </View>
  );
}
