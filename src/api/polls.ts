import type { Schemas } from './client';

export type Poll = Schemas['Poll'];
export type PollOption = Schemas['PollOption'];
export type TimeSearch = Schemas['TimeSearch'];

export const MAX_QUESTION_LENGTH = 200;
export const MAX_OPTION_LENGTH = 60;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;

export const pollKeys = {
  all: ['polls'],
  poll: (pollId: string) => ['polls', pollId] as const,
  timeSearch: (searchId: string) => ['polls', 'timeSearch', searchId] as const,
};
