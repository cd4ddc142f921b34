export type SearchScreenParams = Record<never, never>;
