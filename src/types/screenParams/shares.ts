export type ShareScreenParams = Record<never, never>;
