import type { LogEntry, CoverageRecordQuery } from '@kvist/contract/learningLog';

import type { Attachment } from '../attachments';
import type { EditorParams, ListParams, RecordListParams } from './common';
import type { ActivityValues } from './plans';

export type LearningLogScreenParams = {
  /** `selectedId` is a child or student. For a guardian or student it can also be an entry. */
  LearningLog: ListParams;
  LogEntry: { selectedId: string; presentedEntry?: LogEntry };
  LogEntryEditor: EditorParams & {
    ownerUserIds?: string[];
    initialAttachments?: Attachment[];
    startsWithCamera?: boolean;
    activityValues?: ActivityValues;
  };
  LogApprovals: undefined;
  CoverageRecords: Pick<CoverageRecordQuery, 'groupId' | 'area' | 'month'> &
    RecordListParams & { areaName: string };
  Portfolio: { ownerUserId: string; ownerName: string };
  GoalEditor: EditorParams;
  ChildModeStart: { childId?: string };
};
