import type { Assignment } from '@kvist/contract/assignments';
import { isRichTextEmpty } from '@kvist/contract/richText';
import type { SubmissionStatus } from '@kvist/contract/submissions';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmissionStatusTag } from '../../components/assignments/SubmissionStatusTag';
import { MediaGallery } from '../../components/media/MediaGallery';
import { PlanLinkCard } from '../../components/plans/PlanLinkCard';
import { RichTextView } from '../../components/richText/RichTextView';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useFormatters } from '../../hooks/format';

interface AssignmentInstructionsProps {
  assignment: Assignment;
  /** Undefined for teachers. */
  status?: SubmissionStatus;
}

/** The deadline, the instructions and their attachments. */
export function AssignmentInstructions({
  assignment,
  status,
}: AssignmentInstructionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { instructions, allowLate, media } = assignment;
  const deadlineLabel = t(
    status?.isExtended ? 'assignments.extendedDeadline' : 'assignments.deadline'
  );
  return (
    <>
      <RowGroup>
        <ListRow
          title={formatDayAndTime((status ?? assignment).dueAt)}
          subtitle={
            allowLate ? `${deadlineLabel} · ${t('assignments.lateAllowed')}` : deadlineLabel
          }
          leading={<IconTile icon={CalendarClock} tone="warning" />}
        >
          {status && (
            <SubmissionStatusTag status={status} className="flex-row flex-wrap gap-1 pt-1.5" />
          )}
        </ListRow>
        {!isRichTextEmpty(instructions) && (
          <View className="p-4">
            <RichTextView document={instructions} />
          </View>
        )}
      </RowGroup>
      <MediaGallery media={media} isSchoolWork />
      <PlanLinkCard link={assignment} />
    </>
  );
}
