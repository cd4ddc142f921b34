import type { AuditCategory, AuditEvent } from '@kvist/contract/audit';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditEventDetail } from './AuditEventDetail';
import { describeAction, describePeople } from './auditEventText';
import { AuditFilterBar, AuditPeriodSheet } from './AuditFilters';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SplitView } from '../../components/layout/SplitView';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { QueryList } from '../../components/ui/QueryList';
import { useAuditEventsQuery } from '../../hooks/auditEvents';
import { useFormatters } from '../../hooks/format';
import { useOpenScreen, useSelectId } from '../../hooks/navigation';
import type { Tone } from '../../theme/tokens';
import type { ScreenProps } from '../../types/navigation';
import type { AuditLogParams } from '../../types/screenParams/admin';

const CATEGORY_ICONS: Record<AuditCategory, { icon: LucideIcon; tone: Tone }> = {
  signIn: { icon: LogIn, tone: 'success' },
  refusal: { icon: ShieldX, tone: 'danger' },
  read: { icon: Eye, tone: 'accent' },
  write: { icon: Pencil, tone: 'primary' },
  export: { icon: Download, tone: 'warning' },
};

function AuditEventCard({
  event,
  isSelected,
}: {
  event: AuditEvent;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const selectId = useSelectId();
  return (
    <Card isSelected={isSelected}>
      <ListRow
        title={describeAction(t, event.action)}
        subtitle={describePeople(t, event)}
        leading={<IconTile {...CATEGORY_ICONS[event.category]} />}
        isSelected={isSelected}
        onPress={() => selectId(event.id)}
      >
        <AppText variant="caption" color="muted">
          {formatDayAndTime(event.createdAt)}
        </AppText>
      </ListRow>
    </Card>
  );
}

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  const { selectedId, ...filter } = route.params ?? {};
  const { category, person, startDate, endDate } = filter;
  const query = useAuditEventsQuery({ category, userId: person?.id, startDate, endDate });
  const selectedEvent = query.data?.find(event => event.id === selectedId);
  const updateFilter = (changes: AuditLogParams): void =>
    openScreen('AuditLog', { ...filter, ...changes });

  return (
    <SplitView
      detail={selectedEvent && <AuditEventDetail event={selectedEvent} />}
      placeholder={{ icon: ScrollText, title: t('audit.selectEvent'), message: t('audit.hint') }}
    >
      <ScreenHeader title={t('audit.title')}>
        <IconButton
          icon={CalendarDays}
          variant="surface"
          label={t('audit.period')}
          onPress={() => setIsPeriodOpen(true)}
        />
      </ScreenHeader>
      <QueryList
        key={person?.id}
        query={query}
        items={query.data}
        header={<AuditFilterBar filter={filter} onChange={updateFilter} />}
        emptyState={{ icon: ScrollText, title: t('audit.empty'), message: t('audit.emptyHint') }}
        renderItem={event => <AuditEventCard event={event} isSelected={event.id === selectedId} />}
      />
      <AuditPeriodSheet
        filter={filter}
        onChange={updateFilter}
        isOpen={isPeriodOpen}
        onClose={() => setIsPeriodOpen(false)}
      />
    </SplitView>
  );
}
