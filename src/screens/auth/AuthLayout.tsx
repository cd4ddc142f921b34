import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';

interface AuthLayoutProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The frame of the screens that come before Home. */
export function AuthLayout({ title, subtitle, children }: AuthLayoutProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollContent>
      <View
        className="w-full max-w-[420px] grow justify-center gap-4 self-center pt-8"
        style={{ paddingBottom: bottom }}
      >
        <View className="items-center gap-2 pb-3">
          <Image
            source={require('../../../assets/logo.png')}
            accessibilityLabel=""
            style={{ width: 76, height: 76 }}
          />
          <AppText role="heading" variant="display" className="pt-2 text-center">
            {title}
          </AppText>
          {subtitle ? (
            <AppText color="muted" className="text-center">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </ScrollContent>
  );
}
