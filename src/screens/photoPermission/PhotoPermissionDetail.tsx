import type { ChildPhotoPermission, PhotoPermissionLevel } from '@kvist/contract/photoPermission';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoPermissionChoices } from './PhotoPermissionChoices';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { useFeedback } from '../../hooks/feedback';
import { useFormatters } from '../../hooks/format';
import { useSavePhotoPermissionMutation } from '../../hooks/photoPermissions';

type GuardianAnswer = ChildPhotoPermission['guardians'][number];

export function PhotoPermissionDetail({
  permission,
}: {
  permission: ChildPhotoPermission;
}): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { formatDay } = useFormatters();
  const saveMutation = useSavePhotoPermissionMutation(permission.childId);

  async function recordPaperAnswer(
    guardian: GuardianAnswer,
    level: PhotoPermissionLevel
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photoPermission.paperQuestion'),
      message: t('photoPermission.paperMessage', {
        name: guardian.displayName,
        level: t(`photoPermission.levels.${level}`),
      }),
      confirmLabel: t('common.save'),
    });
    if (isConfirmed) saveMutation.mutate({ level, guardianUserId: guardian.id });
  }

  function describeAnswer({ answeredAt, isPaperAnswer }: GuardianAnswer): string {
    if (!answeredAt) return t('photoPermission.noAnswer');
    return `${t(isPaperAnswer ? 'photoPermission.answeredOnPaper' : 'photoPermission.answeredInApp')} · ${formatDay(answeredAt)}`;
  }

  return (
    <>
      <DetailHeader
        title={permission.childName}
        subtitle={t('photoPermission.current', {
          level: t(`photoPermission.levels.${permission.level}`),
        })}
      />
      <ScrollContent>
        {permission.isProtected && (
          <Notice icon={ShieldAlert} message={t('photoPermission.protectedNotice')} />
        )}
        <AppText variant="small" color="muted">
          {t('photoPermission.staffHint')}
        </AppText>
        {permission.guardians.map(guardian => (
          <Section key={guardian.id} title={guardian.displayName}>
            <AppText variant="small" color="muted" className="-mt-2">
              {describeAnswer(guardian)}
            </AppText>
            <PhotoPermissionChoices
              value={guardian.level}
              onChange={level => recordPaperAnswer(guardian, level)}
            />
          </Section>
        ))}
      </ScrollContent>
    </>
  );
}
