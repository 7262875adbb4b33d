import type { EpochMs } from '@/types/time';

export type Clock = { now(): EpochMs };
