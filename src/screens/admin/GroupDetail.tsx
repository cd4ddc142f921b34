import type { RosterGroupDetail } from '@kvist/contract/admin';
import { partition } from 'es-toolkit/array';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonLinkRow } from './PersonLinkRow';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useRosterGroupQuery } from '../../hooks/roster';
import { useScope } from '../../hooks/scope';

function MemberSections({ members }: Pick<RosterGroupDetail, 'members'>): ReactElement {
  const { t } = useTranslation();
  const { school } = useScope();
  const { formatList } = useFormatters();
  const [children, staff] = partition(
    members,
    ({ role }) => role === 'child' || role === 'student'
  );

  return (
    <>
      <Section title={t('admin.staff')}>
        {staff.length === 0 ? (
          <Notice icon={TriangleAlert} message={t('admin.noStaff')} />
        ) : (
          <RowGroup>
            {staff.map(member => (
              <PersonLinkRow
                key={`${member.id} ${member.role}`}
                person={member}
                subtitle={t(`roles.${member.role}`)}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title={t(`admin.children.${school.kind}`)}>
        {children.length === 0 ? (
          <AppText color="muted">{t('people.noChildren')}</AppText>
        ) : (
          <RowGroup>
            {children.map(child => (
              <PersonLinkRow
                key={child.id}
                person={child}
                subtitle={formatList(child.guardianNames) || t('people.noGuardians')}
              />
            ))}
          </RowGroup>
        )}
      </Section>
    </>
  );
}

export function GroupDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRosterGroupQuery(id);
  const group = query.data;
  return (
    <>
      <DetailHeader
        title={group?.name ?? t('people.groups')}
        subtitle={group?.department ?? undefined}
      />
      <ScrollContent onRefresh={query.refetch}>
        {group ? <MemberSections members={group.members} /> : <QueryFallback query={query} />}
      </ScrollContent>
    </>
  );
}
