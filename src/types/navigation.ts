import type { RouteProp } from '@react-navigation/native';

import type { AdminScreenParams } from './screenParams/admin';
import type { AssessmentScreenParams } from './screenParams/assessments';
import type { AssignmentScreenParams } from './screenParams/assignments';
import type { AttendanceScreenParams } from './screenParams/attendance';
import type { BlogScreenParams } from './screenParams/blog';
import type { CoreScreenParams } from './screenParams/core';
import type { DevelopmentTalkScreenParams } from './screenParams/developmentTalks';
import type { DocumentScreenParams } from './screenParams/documents';
import type { HomeworkScreenParams } from './screenParams/homework';
import type { LearningLogScreenParams } from './screenParams/learningLog';
import type { MessageScreenParams } from './screenParams/messages';
import type { NotificationScreenParams } from './screenParams/notifications';
import type { PlanScreenParams } from './screenParams/plans';
import type { SearchScreenParams } from './screenParams/search';
import type { ShareScreenParams } from './screenParams/shares';
import type { WeeklyLetterScreenParams } from './screenParams/weeklyLetters';

export type ScreenParams = CoreScreenParams &
  AdminScreenParams &
  BlogScreenParams &
  MessageScreenParams &
  AttendanceScreenParams &
  AssignmentScreenParams &
  HomeworkScreenParams &
  WeeklyLetterScreenParams &
  DevelopmentTalkScreenParams &
  AssessmentScreenParams &
  LearningLogScreenParams &
  NotificationScreenParams &
  DocumentScreenParams &
  PlanScreenParams &
  SearchScreenParams &
  ShareScreenParams;

export type ScreenName = keyof ScreenParams;

export type ScreenRoute = {
  [Name in ScreenName]: { name: Name; params?: ScreenParams[Name] };
}[ScreenName];

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<ScreenParams, Name>;
}

export type AuthScreenParams = {
  UserSwitch: undefined;
  SignIn: undefined;
  Activation: undefined;
};
