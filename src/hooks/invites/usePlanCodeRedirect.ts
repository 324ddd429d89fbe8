import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Chats and plans share one kind of code. Opens the plan's invite if `error` says it is one. */
export function usePlanCodeRedirect(code: string, error: unknown): void {
  const navigation = useAppNavigation();
  const isPlanCode = hasErrorCode(error, 'invite_is_for_plan');
  useEffect(() => {
    if (isPlanCode) navigation.dispatch(StackActions.replace('PlanInvite', { code }));
  }, [code, isPlanCode, navigation]);
}
