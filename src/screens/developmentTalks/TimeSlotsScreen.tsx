import type { TimeSlot } from '@kvist/contract/timeSlots';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeSlotList, type TimeSlotLabels } from './TimeSlotList';
import { TimeSlotOfferSheet } from './TimeSlotOfferSheet';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { CreateButton } from '../../components/ui/CreateButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { MenuButton } from '../../components/ui/MenuButton';
import { useOpenLink } from '../../hooks/navigation';
import { useScope } from '../../hooks/scope';
import {
  useCancelBooking,
  useDeleteTimeSlotMutation,
  useTimeSlotsQuery,
} from '../../hooks/timeSlots';

export function TimeSlotsScreen(): ReactElement {
  const { t } = useTranslation();
  const { group, listParams } = useScope();
  const openLink = useOpenLink();
  const query = useTimeSlotsQuery(listParams);
  const { mutate: deleteTimeSlot } = useDeleteTimeSlotMutation();
  const cancelBooking = useCancelBooking();
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const offerAction = { label: t('timeSlots.offer'), onPress: () => setIsOfferOpen(true) };

  function listActions({ id, booking }: TimeSlot): SheetAction[] {
    if (!booking) {
      return [
        {
          label: t('timeSlots.remove'),
          icon: Trash,
          tone: 'danger',
          onPress: () => deleteTimeSlot(id),
        },
      ];
    }
    return [
      {
        label: t('timeSlots.openTalk'),
        icon: CalendarHeart,
        tone: 'accent',
        onPress: () => openLink('DevelopmentTalks', { selectedId: booking.talkId }),
      },
      {
        label: t('timeSlots.cancel'),
        icon: CalendarX,
        tone: 'danger',
        onPress: () => cancelBooking(id),
      },
    ];
  }

  function renderRow(timeSlot: TimeSlot, { title, subtitle }: TimeSlotLabels): ReactElement {
    const { booking } = timeSlot;
    return (
      <ListRow
        title={`${title} · ${booking?.studentName ?? t('timeSlots.free')}`}
        subtitle={subtitle}
        leading={
          booking ? (
            <Avatar name={booking.studentName} />
          ) : (
            <IconTile icon={CalendarClock} tone="muted" />
          )
        }
        trailing={<MenuButton title={title} actions={listActions(timeSlot)} />}
      >
        {booking && (
          <AppText variant="small" color="accent">
            {t('timeSlots.bookedBy', { name: booking.guardianName })}
          </AppText>
        )}
      </ListRow>
    );
  }

  return (
    <View className="w-full max-w-[820px] flex-1 self-center">
      <ScreenHeader title={t('timeSlots.title')} subtitle={group?.name} />
      <TimeSlotList
        query={query}
        renderRow={renderRow}
        emptyState={{
          icon: CalendarClock,
          tone: 'secondary',
          title: t('timeSlots.empty'),
          message: t('timeSlots.emptyMessage'),
          action: group && { ...offerAction, icon: Plus },
        }}
      />
      {group && <CreateButton {...offerAction} />}
      {group && isOfferOpen && (
        <TimeSlotOfferSheet groupId={group.id} onClose={() => setIsOfferOpen(false)} />
      )}
    </View>
  );
}
