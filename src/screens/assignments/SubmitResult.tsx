import type { Submission } from '@kvist/contract/submissions';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { ApiMutation } from '../../hooks/api';
import { useFormatters } from '../../hooks/format';
import { useUserRuntime } from '../../hooks/runtime';
import { translateErrorCode } from '../../i18n/translateErrorCode';
import { getErrorCode } from '../../utils/errors';

interface SubmitResultProps {
  title: string;
  mutation: ApiMutation<void, Submission>;
}

/** Follows a submission from its uploads to the receipt. */
export function SubmitResult({
  title,
  mutation: { data: submission, error, mutate },
}: SubmitResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const fraction = useStore(
    useUserRuntime().queueRunner.progressStore,
    progress => progress.fraction
  );

  function renderResult(): ReactElement {
    if (submission?.submittedAt) {
      const time = formatDayAndTime(submission.submittedAt);
      return (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('submissions.receipt')}
          message={t(submission.late ? 'submissions.submittedLate' : 'submissions.submittedAt', {
            time,
          })}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      );
    }
    if (error) {
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title={t('submissions.notConfirmed')}
          message={`${translateErrorCode(t, getErrorCode(error))} ${t('submissions.workKept')}`}
          action={{ label: t('common.retry'), onPress: mutate }}
        />
      );
    }
    return (
      <View className="w-full max-w-[340px] self-center pt-16">
        <EmptyState
          icon={CloudUpload}
          title={t('submissions.submitting')}
          message={t('submissions.submittingMessage')}
        />
        <ProgressBar label={t('submissions.submitting')} fraction={fraction} />
      </View>
    );
  }

  return (
    <>
      <ScreenHeader title={title} />
      <ScrollContent>{renderResult()}</ScrollContent>
    </>
  );
}
