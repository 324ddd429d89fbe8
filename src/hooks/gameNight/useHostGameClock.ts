import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import type { HostGame } from '../../host-mode/types';
import { playHaptic } from '../../services/haptics';
import { useHostDispatch } from './useHostMode';

/** Expires the game's timer, and pauses the game when its screen or the app goes out of view. */
export function useHostGameClock(game: HostGame): void {
  const dispatch = useHostDispatch();
  const deadline = game.timer?.deadline ?? null;

  useEffect(() => {
    if (deadline === null) return;
    const timeout = setTimeout(() => {
      playHaptic('error');
      dispatch({ type: 'expireTimer' });
    }, deadline - Date.now());
    return () => clearTimeout(timeout);
  }, [deadline, dispatch]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'background') dispatch({ type: 'pause' });
      });
      return () => {
        subscription.remove();
        dispatch({ type: 'pause' });
      };
    }, [dispatch]),
  );
}
