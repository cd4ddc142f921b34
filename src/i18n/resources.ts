import { attachments } from './translations/attachments';
import { auth } from './translations/auth';
import { blog } from './translations/blog';
import { common } from './translations/common';
import { drafts } from './translations/drafts';
import { home } from './translations/home';
import { people } from './translations/people';
import { photoPermission } from './translations/photoPermission';
import { settings } from './translations/settings';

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
] as const;

type MergedTexts<Features> = Features extends readonly [{ sv: infer Texts }, ...infer Rest]
  ? Texts & MergedTexts<Rest>
  : unknown;

export type Resources = MergedTexts<typeof FEATURE_TRANSLATIONS>;
