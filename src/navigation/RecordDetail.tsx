import type { ReactElement } from 'react';

import { DetailHeader } from '../components/layout/DetailHeader';
import type { RecordDetailProps } from '../components/layout/RecordSplitView';
import { WeeklyLetterDetail } from '../components/weeklyLetters/WeeklyLetterDetail';
import { useSelectId } from '../hooks/navigation';
import { AssignmentDetail } from '../screens/assignments/AssignmentDetail';
import { BlogPostDetail } from '../screens/blog/BlogPostDetail';
import { HomeworkDetail } from '../screens/homework/HomeworkDetail';
import { LogEntryDetail } from '../screens/learningLog/LogEntryDetail';
import { BroadcastDetail } from '../screens/messages/BroadcastDetail';
import { ThreadDetail } from '../screens/messages/ThreadDetail';
import { PlanDetail } from '../screens/plans/PlanDetail';

export function RecordDetail({ kind, id }: RecordDetailProps): ReactElement {
  const selectId = useSelectId();
  switch (kind) {
    case 'blog':
      return <BlogPostDetail postId={id} />;
    case 'log':
      return (
        <LogEntryDetail entryId={id} Header={DetailHeader} onDeleted={() => selectId(undefined)} />
      );
    case 'plan':
      return <PlanDetail planId={id} />;
    case 'assignment':
      return <AssignmentDetail assignmentId={id} />;
    case 'homework':
      return <HomeworkDetail homeworkId={id} />;
    case 'weeklyLetter':
      return <WeeklyLetterDetail letterId={id} />;
    case 'thread':
      return <ThreadDetail id={id} />;
    case 'broadcast':
      return <BroadcastDetail id={id} />;
  }
}
