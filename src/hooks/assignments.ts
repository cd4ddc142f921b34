import {
  assignmentPageSchema,
  assignmentSchema,
  type Assignment,
} from '@kvist/contract/assignments';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useListedRecordQuery,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { useFeedback } from './feedback';
import { useScope } from './scope';

export const ASSIGNMENTS_PATH = '/assignments';
const INVALIDATED_PATHS = [ASSIGNMENTS_PATH, '/feed'];

/** `studentId` narrows a teacher's list to one student. */
export function useAssignmentsQuery(studentId?: string): ListQueryResult<Assignment> {
  const { groupId, childId = studentId } = useScope().listParams;
  return useApiListQuery({
    path: ASSIGNMENTS_PATH,
    params: { groupId, childId },
    schema: assignmentPageSchema,
  });
}

export function useAssignmentQuery(
  id: string,
  enabled: boolean = true
): RecordQueryResult<Assignment> {
  return useListedRecordQuery({
    collectionPath: ASSIGNMENTS_PATH,
    id,
    schema: assignmentSchema,
    enabled,
  });
}

export function useSetAssignmentStatusMutation({
  id,
  version,
}: Assignment): ApiMutation<'published' | 'closed'> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: status => ({
      method: 'patch',
      path: `${ASSIGNMENTS_PATH}/${id}`,
      body: { version, status },
    }),
    invalidatedPaths: INVALIDATED_PATHS,
    onSuccess: (_, status) => showSuccess(t(`assignments.statusChanged.${status}`)),
  });
}

export function useRemindMutation(id: string): ApiMutation<void> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: () => ({ method: 'post', path: `${ASSIGNMENTS_PATH}/${id}/remind` }),
    invalidatedPaths: [],
    onSuccess: () => showSuccess(t('submissions.reminded')),
  });
}
