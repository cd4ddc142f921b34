import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorFallback } from '../../components/sync/EditorFallback';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import { useSubmissionQuery } from '../../hooks/submissions';
import type { ScreenProps } from '../../types/navigation';

/** A link names only the submission. This finds its assignment and opens the role's view of it. */
export function SubmissionRedirectScreen({
  route,
}: ScreenProps<'SubmissionRedirect'>): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useScope();
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const query = useSubmissionQuery(route.params.selectedId);
  const { assignmentId, studentId } = query.data ?? {};

  const openAssignment = useEffectEvent(() => {
    navigation.goBack();
    openScreen(
      'Assignments',
      isStaff ? { assignmentId, selectedId: studentId } : { selectedId: assignmentId }
    );
  });
  useEffect(() => {
    if (assignmentId) openAssignment();
  }, [assignmentId]);

  return <EditorFallback title={t('draftKinds.submission')} query={query} />;
}
