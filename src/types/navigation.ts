import type { Media } from '@kvist/contract/media';
import type { RouteProp } from '@react-navigation/native';

/** A list's selected item. It is a route param at every width, so rotation keeps it. */
export type ListParams = { selectedId?: string } | undefined;

/** Without `recordId` an editor creates a record. With it, it continues a draft or edits a record. */
export interface EditorParams {
  recordId?: string;
}

export type ScreenParams = {
  Home: undefined;
  Settings: undefined;
  PasswordChange: undefined;
  Drafts: undefined;
  Conflict: { recordId: string };
  GroupMembers: ListParams;
  AdminGroups: ListParams;

  Blog: ListParams;
  BlogPostEditor: EditorParams & { startsWithCamera?: boolean; initialMedia?: Media[] };
  UnassignedPhotos: undefined;
  ChildProfile: undefined;
  PhotoPermissions: ListParams;
  PhotoReview: { childId: string; childName: string };
};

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
