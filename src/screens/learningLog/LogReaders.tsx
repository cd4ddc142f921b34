import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { useScope } from '../../hooks/scope';
import { getFirstName } from '../../utils/names';

export function LogReaders({ ownerName }: { ownerName: string }): ReactElement {
  const { t } = useTranslation();
  const { school, role } = useScope();
  return (
    <View className="flex-row gap-1.5">
      <Icon icon={Eye} size={16} />
      <AppText variant="caption" color="muted" className="flex-1">
        {t(`learningLog.readers.${role === 'student' ? role : school.kind}`, {
          name: getFirstName(ownerName),
        })}
      </AppText>
    </View>
  );
}
