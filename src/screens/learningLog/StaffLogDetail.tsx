import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array';
import Camera from 'lucide-react-native/icons/camera';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { LogOwner } from './logOwner';
import { LogTimeline } from './LogTimeline';
import { PortfolioButton } from './PortfolioButton';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useLogEntryCount } from '../../hooks/logEntries';
import { useOpenScreen } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';

// From this window width the detail pane fits labelled buttons, and photos beside the text.
const WIDE_LAYOUT_MIN_WIDTH = 1080;

export function StaffLogDetail({ owner }: { owner: LogOwner }): ReactElement {
  const { t } = useTranslation();
  const { groups, school } = useScope();
  const openScreen = useOpenScreen();
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  const entryCount = useLogEntryCount(owner.id);
  const details = compact([
    owner.birthDate &&
      t('learningLog.age', { age: differenceInYears(new Date(), parseISO(owner.birthDate)) }),
    groups.find(group => group.children?.some(({ id }) => id === owner.id))?.name,
    entryCount !== undefined && t('learningLog.entryCount', { count: entryCount }),
  ]);
  const childModeButton = {
    icon: FaceSlightlySmiling,
    label: t('childMode.title'),
    onPress: () => openScreen('ChildModeStart', { childId: owner.id }),
  };

  return (
    <>
      <DetailHeader title={owner.displayName} subtitle={details.join(' · ')}>
        {school.kind === 'preschool' &&
          (isWide ? (
            <Button variant="outline" size="small" {...childModeButton} />
          ) : (
            <IconButton variant="surface" {...childModeButton} />
          ))}
        <PortfolioButton owner={owner} />
        {isWide && (
          <Button
            icon={Camera}
            size="small"
            label={t('learningLog.newEntry')}
            onPress={() => openScreen('LogEntryEditor', { ownerUserIds: [owner.id] })}
          />
        )}
      </DetailHeader>
      <LogTimeline
        owner={owner}
        isWide={isWide}
        onOpenEntry={selectedId => openScreen('LogEntry', { selectedId })}
      />
    </>
  );
}
