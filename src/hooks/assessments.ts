import {
  assessmentPageSchema,
  assessmentSchema,
  progressSchema,
  type Assessment,
  type AssessmentQuery,
  type Progress,
} from '@kvist/contract/assessments';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';

export const ASSESSMENTS_PATH = '/assessments';

export function useProgressQuery(studentId: string): RecordQueryResult<Progress> {
  return useApiQuery({ path: '/progress', params: { studentId }, schema: progressSchema });
}

export function useAssessmentsQuery(
  params: Pick<AssessmentQuery, 'studentId' | 'subject'>,
  enabled: boolean
): ListQueryResult<Assessment> {
  return useApiListQuery({ path: ASSESSMENTS_PATH, params, schema: assessmentPageSchema, enabled });
}

export function useAssessmentQuery(
  id: string,
  options?: { isCached: boolean }
): RecordQueryResult<Assessment> {
  return useApiQuery({ path: `${ASSESSMENTS_PATH}/${id}`, schema: assessmentSchema, ...options });
}

export function useDeleteAssessmentMutation(): ApiMutation<string> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: id => ({ method: 'delete', path: `${ASSESSMENTS_PATH}/${id}` }),
    onSuccess: () => showSuccess(t('assessments.deleted')),
  });
}
