import type { GroupMember } from '@kvist/contract/people';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';
import { useIssueActivationCodeMutation } from '../../hooks/people';

function AccountCard({ member }: { member: GroupMember }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const issueMutation = useIssueActivationCodeMutation();
  const activationCode = issueMutation.data;

  return (
    <Card>
      <ListRow
        title={member.displayName}
        subtitle={t(`roles.${member.role}`)}
        leading={<Avatar name={member.displayName} />}
      >
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <Tag
            tone={member.isActivated ? 'success' : 'muted'}
            label={t(member.isActivated ? 'people.activated' : 'people.notActivated')}
          />
          {member.isProtected && (
            <Tag tone="warning" icon={ShieldAlert} label={t('people.protected')} />
          )}
        </View>
      </ListRow>
      <View className="gap-3 px-3.5 pb-3.5">
        <ErrorNotice error={issueMutation.error} />
        {activationCode ? (
          <View className="items-center gap-1 rounded-control bg-primary-tint p-4">
            <AppText selectable variant="title" color="primary">
              {activationCode.code}
            </AppText>
            <AppText selectable>
              {t('auth.username')}: {activationCode.username}
            </AppText>
            <AppText variant="small" color="muted" className="text-center">
              {t('people.codeHint', { date: formatPattern(activationCode.expiresAt, 'd MMMM') })}
            </AppText>
          </View>
        ) : (
          <Button
            variant="outline"
            size="small"
            icon={KeyRound}
            label={t('people.issueCode')}
            isLoading={issueMutation.isPending}
            onPress={() => issueMutation.mutate(member.id)}
          />
        )}
      </View>
    </Card>
  );
}

interface ChildAccountsDetailProps {
  child: GroupMember;
  guardians: GroupMember[];
}

export function ChildAccountsDetail({ child, guardians }: ChildAccountsDetailProps): ReactElement {
  const { t } = useTranslation();
  const accounts = child.role === 'student' ? [child, ...guardians] : guardians;
  return (
    <>
      <DetailHeader title={child.displayName} subtitle={t('people.accounts')} />
      <ScrollContent>
        {child.isProtected && <Notice icon={ShieldAlert} message={t('people.protected')} />}
        {accounts.map(member => (
          <AccountCard key={member.id} member={member} />
        ))}
        {guardians.length === 0 && <AppText color="muted">{t('people.noGuardians')}</AppText>}
      </ScrollContent>
    </>
  );
}
