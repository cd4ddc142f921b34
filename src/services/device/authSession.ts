export type AuthSessionService = object;

export const expoAuthSession: AuthSessionService = {};
