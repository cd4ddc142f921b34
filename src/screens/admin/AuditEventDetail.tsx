import type { AuditEvent, AuditPerson } from '@kvist/contract/audit';
import { upperFirst } from 'es-toolkit/string';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldX from 'lucide-react-native/icons/shield-x';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAction, describeActor } from './auditEventText';
import { PersonLinkRow } from './PersonLinkRow';
import { DetailHeader } from '../../components/layout/DetailHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen } from '../../hooks/navigation';

function PersonLinks({
  person,
  subtitle,
}: {
  person: AuditPerson;
  subtitle?: string;
}): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <RowGroup>
      <PersonLinkRow person={person} subtitle={subtitle} />
      <ListRow
        title={t('audit.showPersonEvents', { name: person.displayName })}
        leading={<IconTile icon={ScrollText} tone="muted" />}
        onPress={() => openScreen('AuditLog', { person })}
      />
    </RowGroup>
  );
}

export function AuditEventDetail({ event }: { event: AuditEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { actor, actorRole, targetPerson } = event;

  return (
    <>
      <DetailHeader
        title={describeAction(t, event.action)}
        subtitle={upperFirst(formatPattern(event.createdAt, 'EEEE d MMMM yyyy, HH:mm:ss'))}
      />
      <ScrollContent>
        {event.category === 'refusal' && <Notice icon={ShieldX} message={t('audit.refusalHint')} />}
        <Section title={t('audit.actor')}>
          {actor ? (
            <PersonLinks
              person={actor}
              subtitle={actorRole ? t(`roles.${actorRole}`) : undefined}
            />
          ) : (
            <Card>
              <ListRow
                title={describeActor(t, event)}
                leading={<IconTile icon={UserRound} tone="muted" />}
              />
            </Card>
          )}
        </Section>
        {targetPerson && targetPerson.id !== actor?.id && (
          <Section title={t('audit.target')}>
            <PersonLinks person={targetPerson} />
          </Section>
        )}
        <AppText variant="small" color="muted">
          {t('audit.hint')}
        </AppText>
      </ScrollContent>
    </>
  );
}
