import { CommonActions, useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomeworkDetail } from './HomeworkDetail';
import { HomeworkList } from './HomeworkList';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { WeeklyLetterDetail } from '../../components/weeklyLetters/WeeklyLetterDetail';
import { WeeklyLetterList } from '../../components/weeklyLetters/WeeklyLetterList';
import type { ScreenProps } from '../../types/navigation';

export function HomeworkAndLettersScreen({
  route,
}: ScreenProps<'HomeworkAndLetters'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedId, section = 'homework' } = route.params ?? {};
  const showsLetters = section === 'letters';
  const kind = showsLetters ? 'weeklyLetters' : 'homework';

  function renderDetail(id: string): ReactElement {
    return showsLetters ? (
      <WeeklyLetterDetail key={id} letterId={id} />
    ) : (
      <HomeworkDetail key={id} homeworkId={id} />
    );
  }

  function selectSection(newSection: typeof section): void {
    navigation.dispatch(CommonActions.setParams({ section: newSection, selectedId: undefined }));
  }

  return (
    <SplitView
      detail={selectedId && renderDetail(selectedId)}
      placeholder={{
        icon: showsLetters ? Mail : NotebookPen,
        title: t(`${kind}.select`),
        message: t(`${kind}.selectMessage`),
      }}
    >
      <ScreenHeader title={t('homework.withLetters')} />
      <ChildSwitcher />
      <View className="px-4 pb-3">
        <SegmentedControl
          value={section}
          onChange={selectSection}
          options={[
            { value: 'homework', label: t('homework.title') },
            { value: 'letters', label: t('weeklyLetters.title') },
          ]}
        />
      </View>
      {showsLetters ? (
        <WeeklyLetterList selectedId={selectedId} />
      ) : (
        <HomeworkList selectedId={selectedId} />
      )}
    </SplitView>
  );
}
