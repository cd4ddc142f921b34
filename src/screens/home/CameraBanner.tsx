import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { GradientFill } from '../../components/ui/GradientFill';
import { Icon } from '../../components/ui/Icon';
import { useOpenScreen } from '../../hooks/navigation';

export function CameraBanner(): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Pressable
      role="button"
      onPress={() => openScreen('BlogPostEditor', { startsWithCamera: true })}
      className="flex-row items-center gap-3 overflow-hidden rounded-sheet p-4 active:opacity-80"
    >
      <GradientFill />
      <View className="flex-1">
        <AppText variant="heading" color="white">
          {t('home.documentNow')}
        </AppText>
        <AppText variant="small" color="white">
          {t('home.documentNowHint')}
        </AppText>
      </View>
      <View className="h-[52px] w-[52px] items-center justify-center rounded-full bg-surface">
        <Icon icon={Camera} color="primary" size={26} />
      </View>
    </Pressable>
  );
}
