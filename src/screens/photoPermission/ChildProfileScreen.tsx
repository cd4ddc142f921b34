import type { LinkedChild } from '@kvist/contract/people';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogDownloadSection } from './LogDownloadSection';
import { PhotoPermissionChoices } from './PhotoPermissionChoices';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useOpenScreen } from '../../hooks/navigation';
import { useSavePhotoPermissionMutation } from '../../hooks/photoPermissions';
import { useUserRuntime } from '../../hooks/runtime';
import { useScope } from '../../hooks/scope';
import { findUpcomingLeavingDate } from '../../utils/leavingDates';
import { getFirstName } from '../../utils/names';

function GuardianPhotoPermission({ child }: { child: LinkedChild }): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSavePhotoPermissionMutation(child.id);
  return (
    <Section title={t('photoPermission.title')}>
      <AppText>
        {t('photoPermission.guardianQuestion', { name: getFirstName(child.displayName) })}
      </AppText>
      <PhotoPermissionChoices
        value={saveMutation.isPending ? saveMutation.variables.level : child.photoPermissionAnswer}
        onChange={level => saveMutation.mutate({ level })}
      />
      <AppText variant="small" color="muted">
        {t('photoPermission.guardianHint')}
      </AppText>
    </Section>
  );
}

function ChildModeRow({ child }: { child: LinkedChild }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Card>
      <ListRow
        title={t('childMode.title')}
        leading={<IconTile icon={FaceSlightlySmiling} tone="secondary" />}
        onPress={() => openScreen('ChildModeStart', { childId: child.id })}
      />
    </Card>
  );
}

export function ChildProfileScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { cache } = useUserRuntime();
  const { child } = useScope();
  if (!child) return null;
  const placement = [child.schoolName, ...child.groups.map(group => group.name)].join(' · ');
  const isLeaving = findUpcomingLeavingDate(child) !== undefined;

  return (
    <>
      <ScreenHeader title={t('people.aboutChild', { name: getFirstName(child.displayName) })} />
      <ScrollContent onRefresh={cache.invalidatePaths}>
        <Card>
          <ListRow
            title={child.displayName}
            subtitle={placement}
            leading={<Avatar name={child.displayName} size="large" />}
          />
        </Card>
        {isLeaving && <LogDownloadSection child={child} />}
        {child.schoolKind === 'preschool' && <ChildModeRow child={child} />}
        {child.schoolKind === 'preschool' && <GuardianPhotoPermission child={child} />}
        {!isLeaving && <LogDownloadSection child={child} />}
      </ScrollContent>
    </>
  );
}
