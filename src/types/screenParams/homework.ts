export type HomeworkScreenParams = Record<never, never>;
