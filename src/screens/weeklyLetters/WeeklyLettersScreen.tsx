import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { WeeklyLetterDetail } from '../../components/weeklyLetters/WeeklyLetterDetail';
import { WeeklyLetterList } from '../../components/weeklyLetters/WeeklyLetterList';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

export function WeeklyLettersScreen({ route }: ScreenProps<'WeeklyLetters'>): ReactElement {
  const { t } = useTranslation();
  const { group, child } = useScope();
  const selectedId = route.params?.selectedId;
  return (
    <SplitView
      detail={selectedId && <WeeklyLetterDetail key={selectedId} letterId={selectedId} />}
      placeholder={{
        icon: Mail,
        title: t('weeklyLetters.select'),
        message: t('weeklyLetters.selectMessage'),
      }}
    >
      <ScreenHeader title={t('weeklyLetters.title')} subtitle={group?.name ?? child?.displayName} />
      <WeeklyLetterList selectedId={selectedId} />
    </SplitView>
  );
}
