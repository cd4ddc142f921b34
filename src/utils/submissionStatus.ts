import type { Assignment } from '@kvist/contract/assignments';
import { isSubmitted, type SubmissionStatus } from '@kvist/contract/submissions';

/** In the order of the submission table: what needs the teacher comes first. */
export const DISPLAY_STATUSES = [
  'submitted',
  'returned',
  'draft',
  'notStarted',
  'assessed',
  'excused',
] as const;

export type DisplayStatus = (typeof DISPLAY_STATUSES)[number];

export function getDisplayStatus(status: SubmissionStatus): DisplayStatus {
  if (isSubmitted(status)) return status.state;
  if (status.isExcused) return 'excused';
  return status.isReturned ? 'returned' : status.state;
}

export const SUBMISSION_FILTERS = ['all', 'submitted', 'missing', 'late', 'assessed'] as const;

export type SubmissionFilter = (typeof SUBMISSION_FILTERS)[number];

export function matchesFilter(status: SubmissionStatus, filter: SubmissionFilter): boolean {
  if (filter === 'all') return true;
  if (filter === 'late') return status.late;
  if (filter === 'missing') return !isSubmitted(status) && !status.isExcused;
  return status.state === filter;
}

export function findStudentStatus(
  { studentStatuses }: Assignment,
  studentId: string
): SubmissionStatus | undefined {
  return studentStatuses.find(status => status.studentId === studentId);
}
