import type { LinkedPerson, RosterPersonDetail, RosterStatus } from '@kvist/contract/admin';
import AtSign from 'lucide-react-native/icons/at-sign';
import LogIn from 'lucide-react-native/icons/log-in';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PersonLinkRow } from './PersonLinkRow';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { Tag } from '../../components/ui/Tag';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';
import { useRosterPersonQuery } from '../../hooks/roster';
import { useScope } from '../../hooks/scope';
import type { Tone } from '../../theme/tokens';

const STATUS_TONES: Record<RosterStatus, Tone> = {
  active: 'success',
  upcoming: 'primary',
  ended: 'muted',
  blocked: 'danger',
};

function StatusTag({ status }: { status: RosterStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row pt-1">
      <Tag tone={STATUS_TONES[status]} label={t(`admin.statuses.${status}`)} />
    </View>
  );
}

function AccountCard({ person }: { person: RosterPersonDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const openScreen = useOpenScreen();
  const { id, displayName, username, lastSignedInAt } = person;
  const hasAccount = person.hasNeverSignedIn || lastSignedInAt !== null;

  return (
    <RowGroup>
      {hasAccount && (
        <ListRow
          title={t('auth.username')}
          subtitle={username ?? t('admin.noUsername')}
          leading={<Icon icon={AtSign} size={22} />}
        />
      )}
      {hasAccount && (
        <ListRow
          title={t('admin.lastSignIn')}
          subtitle={lastSignedInAt ? formatDayAndTime(lastSignedInAt) : t('admin.neverSignedIn')}
          leading={<Icon icon={LogIn} size={22} />}
        />
      )}
      <ListRow
        title={t('admin.showEvents')}
        leading={<Icon icon={ScrollText} size={22} />}
        onPress={() => openScreen('AuditLog', { person: { id, displayName } })}
      />
    </RowGroup>
  );
}

function MembershipSection({
  memberships,
}: Pick<RosterPersonDetail, 'memberships'>): ReactElement | null {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatPattern } = useFormatters();
  if (memberships.length === 0) return null;

  function formatPeriod(startDate: string, endDate: string | null): string {
    const date = formatPattern(startDate, 'd MMM yyyy');
    if (!endDate) return t('admin.sinceDate', { date });
    return `${date} – ${formatPattern(endDate, 'd MMM yyyy')}`;
  }

  return (
    <Section title={t('admin.memberships')}>
      <RowGroup>
        {memberships.map(({ id, role, groupName, startDate, endDate, status }) => (
          <ListRow
            key={id}
            title={`${groupName ?? school.name} · ${t(`roles.${role}`)}`}
            subtitle={formatPeriod(startDate, endDate)}
            leading={<IconTile icon={Users} tone="secondary" />}
          >
            <StatusTag status={status} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function LinkSection({
  title,
  people,
}: {
  title: string;
  people: LinkedPerson[];
}): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {people.map(person => (
          <PersonLinkRow key={person.id} person={person}>
            <StatusTag status={person.status} />
          </PersonLinkRow>
        ))}
      </RowGroup>
    </Section>
  );
}

export function PersonDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRosterPersonQuery(id);
  const person = query.data;
  const roleLabels = person?.roles.map(role => t(`roles.${role}`));

  return (
    <>
      <DetailHeader
        title={person?.displayName ?? t('admin.people')}
        subtitle={roleLabels && (roleLabels.join(' · ') || t('admin.hasLeft'))}
      />
      <ScrollContent onRefresh={query.refetch}>
        {person ? (
          <>
            {person.isProtected && <Notice icon={ShieldAlert} message={t('people.protected')} />}
            <AccountCard person={person} />
            <MembershipSection memberships={person.memberships} />
            <LinkSection title={t('admin.guardians')} people={person.guardians} />
            <LinkSection title={t('admin.guardianOf')} people={person.children} />
          </>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </>
  );
}
