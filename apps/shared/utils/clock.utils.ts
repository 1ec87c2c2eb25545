import type { Clock } from '../types/clock.types';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
