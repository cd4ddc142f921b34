import CalendarHeart from 'lucide-react-native/icons/calendar-heart';

import { DevelopmentTalkEditorScreen } from '../../screens/developmentTalks/DevelopmentTalkEditorScreen';
import { DevelopmentTalksScreen } from '../../screens/developmentTalks/DevelopmentTalksScreen';
import { TalkSummaryEditorScreen } from '../../screens/developmentTalks/TalkSummaryEditorScreen';
import { TimeSlotsScreen } from '../../screens/developmentTalks/TimeSlotsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export const DEVELOPMENT_TALK_SCREENS = {
  DevelopmentTalks: { component: DevelopmentTalksScreen, notificationKinds: ['developmentTalk'] },
  DevelopmentTalkEditor: {
    component: DevelopmentTalkEditorScreen,
    isEditor: true,
    create: { labelKey: 'talks.new', icon: CalendarHeart, roles: ['preschoolTeacher', 'teacher'] },
  },
  TalkSummaryEditor: { component: TalkSummaryEditorScreen, isEditor: true },
  TimeSlots: { component: TimeSlotsScreen },
} satisfies Partial<ScreenDefinitions>;
