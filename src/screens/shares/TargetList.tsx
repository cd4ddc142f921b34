import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareTargets } from './useShareTargets';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useSchoolChildren } from '../../hooks/schoolChildren';
import { useScope } from '../../hooks/scope';

export type ChooserStep = 'child' | 'assignment' | 'thread';

export function TargetList({
  onOpenStep,
}: {
  onOpenStep: (step: ChooserStep) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { role, user, group } = useScope();
  const { openNewRecord, openLogEntry } = useShareTargets();
  const children = useSchoolChildren();
  const logOwners = role === 'student' ? [user] : children;
  const onlyOwner = logOwners.length === 1 ? logOwners[0] : undefined;

  if (role === 'admin') return <Notice icon={Lock} message={t('shares.noTargets')} />;
  return (
    <Section title={t('shares.chooseTarget')}>
      <RowGroup>
        {role === 'student' && (
          <ListRow
            title={t('shares.targets.submission')}
            subtitle={t('shares.hints.submission')}
            leading={<IconTile icon={ClipboardCheck} />}
            onPress={() => onOpenStep('assignment')}
          />
        )}
        {logOwners.length > 0 && (
          <ListRow
            title={t('learningLog.title')}
            subtitle={onlyOwner?.displayName ?? t('shares.hints.log')}
            leading={<IconTile icon={Sprout} tone="success" />}
            onPress={() => (onlyOwner ? openLogEntry(onlyOwner.id) : onOpenStep('child'))}
          />
        )}
        {role === 'preschoolTeacher' && group && (
          <ListRow
            title={t('shares.targets.post')}
            subtitle={t('shares.hints.post', { groupName: group.name })}
            leading={<IconTile icon={Images} />}
            onPress={() => openNewRecord('BlogPostEditor')}
          />
        )}
        <ListRow
          title={t('shares.targets.message')}
          subtitle={t('shares.hints.message')}
          leading={<IconTile icon={MessageCircle} tone="secondary" />}
          onPress={() => onOpenStep('thread')}
        />
      </RowGroup>
    </Section>
  );
}
