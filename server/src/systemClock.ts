import type { Clock } from './context';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
