import type { Schemas } from './client';

export type Case = Schemas['Case'];

export const MIN_PARTY_COUNT = 2;
export const MAX_STATEMENT_LENGTH = 1000;

export const roomKeys = {
  allCases: ['cases'],
  cases: (chatId: string) => ['cases', chatId] as const,
  case: (chatId: string, caseId: string) => ['cases', chatId, caseId] as const,
  openCase: (chatId: string) => ['cases', chatId, 'open'] as const,
  rewrites: (chatId: string) => ['rewrites', chatId] as const,
  heatCheck: (clientId: string, draft: string) => ['heatChecks', clientId, draft] as const,
};
