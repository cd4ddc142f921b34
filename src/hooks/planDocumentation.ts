import { useOpenScreen } from './navigation';
import { useScope } from './scope';
import type { ActivityValues } from '../types/screenParams/plans';

/** Returns a function that opens the camera for a post, or in a school a log entry, on a plan. */
export function useDocumentPlan(): (groupId: string, values: ActivityValues) => void {
  const { school } = useScope();
  const openScreen = useOpenScreen();
  return (groupId, values) => {
    if (school.kind === 'school') {
      openScreen('LogEntryEditor', { startsWithCamera: true, activityValues: values });
    } else {
      openScreen('BlogPostEditor', {
        startsWithCamera: true,
        activityValues: { ...values, groupId },
      });
    }
  };
}
