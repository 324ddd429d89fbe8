// Sheets, navigators and react-query set state from timers, which a test cannot wrap in `act`.

import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';
// Its mock replaces `requestAnimationFrame` when it is loaded, so it must be loaded first.
import 'react-native-worklets';

const ACT_FLAG_NAME = 'IS_REACT_ACT_ENVIRONMENT';

/** Also during `waitFor`, which clears the flag: a render left pending would outlast the wait. */
function runInAct(callback: () => void): void {
  const previousFlag: unknown = Reflect.get(globalThis, ACT_FLAG_NAME);
  Reflect.set(globalThis, ACT_FLAG_NAME, true);
  try {
    act(() => void callback());
  } finally {
    Reflect.set(globalThis, ACT_FLAG_NAME, previousFlag);
  }
}

const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timestamp) => runInAct(() => callback(timestamp)));

const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = ((
  callback: (...values: unknown[]) => void,
  delayMs?: number,
  ...values: unknown[]
) => setRealTimeout(() => runInAct(() => callback(...values)), delayMs)) as typeof setTimeout;

// Fake timers replace the wrapped `setTimeout`, so react-query also needs a scheduler of its own.
notifyManager.setScheduler((callback) => setTimeout(() => runInAct(callback), 0));
