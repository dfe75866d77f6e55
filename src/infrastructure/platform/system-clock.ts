import type { Clock } from '@/core/platform/system';

export const systemClock: Clock = { getTime: () => Date.now() };
