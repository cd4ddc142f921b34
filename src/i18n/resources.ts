import { admin } from './translations/admin';
import { assessments } from './translations/assessments';
import { assignments } from './translations/assignments';
import { attachments } from './translations/attachments';
import { attendance } from './translations/attendance';
import { auth } from './translations/auth';
import { blog } from './translations/blog';
import { childMode } from './translations/childMode';
import { common } from './translations/common';
import { developmentTalks } from './translations/developmentTalks';
import { documents } from './translations/documents';
import { drafts } from './translations/drafts';
import { drives } from './translations/drives';
import { eid } from './translations/eid';
import { goals } from './translations/goals';
import { home } from './translations/home';
import { homework } from './translations/homework';
import { learningLog } from './translations/learningLog';
import { messages } from './translations/messages';
import { notifications } from './translations/notifications';
import { people } from './translations/people';
import { photoPermission } from './translations/photoPermission';
import { plans } from './translations/plans';
import { privacy } from './translations/privacy';
import { search } from './translations/search';
import { settings } from './translations/settings';
import { shares } from './translations/shares';
import { timeSlots } from './translations/timeSlots';
import { weeklyLetters } from './translations/weeklyLetters';

/** Merged deeply, so every feature can add its own keys under `errors` and `draftKinds`. */
export const FEATURE_TRANSLATIONS = [
  attachments,
  auth,
  blog,
  common,
  drafts,
  home,
  people,
  photoPermission,
  settings,
  goals,
  messages,
  attendance,
  assignments,
  homework,
  weeklyLetters,
  developmentTalks,
  timeSlots,
  assessments,
  learningLog,
  childMode,
  notifications,
  eid,
  drives,
  documents,
  admin,
  plans,
  search,
  shares,
  privacy,
] as const;

type MergedTexts<Features> = Features extends readonly [{ sv: infer Texts }, ...infer Rest]
  ? Texts & MergedTexts<Rest>
  : unknown;

export type Resources = MergedTexts<typeof FEATURE_TRANSLATIONS>;
