export type DevelopmentTalkScreenParams = Record<never, never>;
