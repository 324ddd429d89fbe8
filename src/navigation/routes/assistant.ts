import type { RouteTable } from '../types';

export type AssistantParamList = Record<never, never>;

export const assistantRoutes: RouteTable<AssistantParamList> = {};
