import { toSchoolDate } from '@kvist/contract/time';
import type { TimeSlot } from '@kvist/contract/timeSlots';
import { compact } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import type { ReactElement } from 'react';

import { Card } from '../../components/ui/Card';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { QueryList } from '../../components/ui/QueryList';
import { Section } from '../../components/ui/Section';
import type { ListQueryResult } from '../../hooks/api';
import { useFormatters } from '../../hooks/format';

export interface TimeSlotLabels {
  title: string;
  subtitle: string;
}

interface TimeSlotListProps {
  query: ListQueryResult<TimeSlot>;
  emptyState: EmptyStateProps;
  renderRow: (timeSlot: TimeSlot, labels: TimeSlotLabels) => ReactElement;
}

/** Time slots under a heading for each day. */
export function TimeSlotList({ query, emptyState, renderRow }: TimeSlotListProps): ReactElement {
  const { formatPattern } = useFormatters();

  function renderTimeSlot(timeSlot: TimeSlot, index: number): ReactElement {
    const { startsAt, endsAt, teacherName, location } = timeSlot;
    const title = `${formatPattern(startsAt, 'HH:mm')}–${formatPattern(endsAt, 'HH:mm')}`;
    const subtitle = compact([teacherName, location]).join(' · ');
    const row = <Card>{renderRow(timeSlot, { title, subtitle })}</Card>;
    const previous = query.data?.[index - 1];
    if (previous && toSchoolDate(previous.startsAt) === toSchoolDate(startsAt)) return row;
    return <Section title={upperFirst(formatPattern(startsAt, 'EEEE d MMMM'))}>{row}</Section>;
  }

  return (
    <QueryList
      query={query}
      items={query.data}
      renderItem={renderTimeSlot}
      emptyState={emptyState}
    />
  );
}
