import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogEntryDetail } from './LogEntryDetail';
import { useLogOwners } from './logOwner';
import { LogTimeline } from './LogTimeline';
import { PortfolioButton } from './PortfolioButton';
import { StaffListPane } from './StaffListPane';
import { StaffLogDetail } from './StaffLogDetail';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { ChildSwitcher } from '../../components/scope/ChildSwitcher';
import { useSelectId } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import type { ScreenProps } from '../../types/navigation';

/** The group's children, with one child's timeline as the detail. */
function StaffLogs({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const owner = useLogOwners().find(({ id }) => id === selectedId);
  return (
    <SplitView
      detail={owner && <StaffLogDetail key={owner.id} owner={owner} />}
      placeholder={{
        icon: Sprout,
        title: t('people.selectPerson'),
        message: t('learningLog.selectOwnerMessage'),
      }}
    >
      <StaffListPane selectedId={selectedId} />
    </SplitView>
  );
}

/** A guardian's or student's one timeline, with an entry as the detail. */
function FamilyLog({ selectedId }: { selectedId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { children } = useScope();
  const [owner] = useLogOwners();
  const selectId = useSelectId();
  const entryId = [owner, ...children].some(({ id }) => id === selectedId) ? undefined : selectedId;
  return (
    <SplitView
      detail={
        entryId && (
          <LogEntryDetail
            key={entryId}
            entryId={entryId}
            Header={DetailHeader}
            onDeleted={() => selectId(undefined)}
          />
        )
      }
      placeholder={{
        icon: Sprout,
        title: t('blog.selectPost'),
        message: t('blog.selectPostMessage'),
      }}
    >
      <ScreenHeader title={t('learningLog.title')}>
        <PortfolioButton owner={owner} />
      </ScreenHeader>
      <ChildSwitcher />
      <LogTimeline key={owner.id} owner={owner} selectedId={entryId} onOpenEntry={selectId} />
    </SplitView>
  );
}

export function LearningLogScreen({ route }: ScreenProps<'LearningLog'>): ReactElement {
  const Logs = useScope().isStaff ? StaffLogs : FamilyLog;
  return <Logs selectedId={route.params?.selectedId} />;
}
