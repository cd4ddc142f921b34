export type PushService = object;

export const expoPush: PushService = {};
