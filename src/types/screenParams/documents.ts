export type DocumentScreenParams = Record<never, never>;
