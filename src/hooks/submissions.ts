import type { FeedbackInput } from '@kvist/contract/assessments';
import {
  submissionDetailSchema,
  submissionSchema,
  submissionTablePageSchema,
  type AssignmentOverride,
  type ReturnInput,
  type Submission,
  type SubmissionDetail,
  type SubmissionTableRow,
} from '@kvist/contract/submissions';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useApiListQuery,
  useApiMutation,
  useApiQuery,
  useSendRequest,
  type ApiMutation,
  type ListQueryResult,
  type RecordQueryResult,
} from './api';
import { ASSIGNMENTS_PATH } from './assignments';
import { useFeedback } from './feedback';
import { useUserRuntime } from './runtime';
import { listRecordItems } from '../services/sync/syncContext';
import { AppError } from '../utils/errors';

export const SUBMISSIONS_PATH = '/submissions';

export function getWorkingCopyPath(assignmentId: string): string {
  return `${ASSIGNMENTS_PATH}/${assignmentId}/working-copy`;
}

/** Sends no request while `id` is null, as it is before the student has started. */
export function useSubmissionQuery(id: string | null): RecordQueryResult<SubmissionDetail> {
  return useApiQuery({
    path: `${SUBMISSIONS_PATH}/${id}`,
    schema: submissionDetailSchema,
    enabled: id !== null,
  });
}

export function useSubmissionTableQuery(assignmentId: string): ListQueryResult<SubmissionTableRow> {
  return useApiListQuery({
    path: `${ASSIGNMENTS_PATH}/${assignmentId}/students`,
    schema: submissionTablePageSchema,
  });
}

/** Waits until the queued working copy and its uploads have arrived, then hands it in. */
export function useSubmitMutation(assignmentId: string): ApiMutation<void, Submission> {
  const { sync, queueRunner, cache } = useUserRuntime();
  const sendRequest = useSendRequest();
  const [requestId] = useState(randomUUID);
  return useMutation({
    async mutationFn() {
      await queueRunner.retryRecord(assignmentId);
      const unsentItem = listRecordItems(sync, assignmentId).find(
        item => item.state !== 'acknowledged'
      );
      if (unsentItem) {
        throw new AppError(
          unsentItem.errorCode ?? 'network',
          `The working copy of assignmentId (${assignmentId}) was not sent`
        );
      }
      const { id } = await sendRequest({
        path: getWorkingCopyPath(assignmentId),
        schema: submissionSchema,
      });
      return sendRequest({
        method: 'post',
        path: `${SUBMISSIONS_PATH}/${id}/submit`,
        body: { requestId },
        schema: submissionSchema,
      });
    },
    onSettled: () => void cache.invalidatePaths(),
  });
}

export function useApproveMutation(id: string, onSuccess: () => void): ApiMutation<FeedbackInput> {
  return useApiMutation({
    buildRequest: body => ({ method: 'post', path: `${SUBMISSIONS_PATH}/${id}/approve`, body }),
    onSuccess,
  });
}

export function useReturnMutation(id: string, onSuccess: () => void): ApiMutation<ReturnInput> {
  return useApiMutation({
    buildRequest: body => ({ method: 'post', path: `${SUBMISSIONS_PATH}/${id}/return`, body }),
    onSuccess,
  });
}

export function useOverrideMutation(
  assignmentId: string,
  studentId: string
): ApiMutation<AssignmentOverride> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: body => ({
      method: 'patch',
      path: `${ASSIGNMENTS_PATH}/${assignmentId}/students/${studentId}`,
      body,
    }),
    onSuccess: () => showSuccess(t('review.overrideSaved')),
  });
}

export function usePaperSubmissionMutation(
  assignmentId: string,
  studentId: string
): ApiMutation<void> {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  return useApiMutation({
    buildRequest: () => ({
      method: 'post',
      path: `${ASSIGNMENTS_PATH}/${assignmentId}/students/${studentId}/paper-submission`,
    }),
    onSuccess: () => showSuccess(t('submissions.onPaper')),
  });
}
