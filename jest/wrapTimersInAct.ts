// The stack navigator and react-query set state from timers, which a test cannot wrap in `act`.

import { notifyManager } from '@tanstack/react-query';
import { act } from 'react';
// Its mock replaces `requestAnimationFrame` when it is loaded, so it must be loaded first.
import 'react-native-worklets';

function runInAct(callback: () => void): void {
  // Testing Library clears the flag during `waitFor`, where React expects no `act`.
  if (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT')) act(() => void callback());
  else callback();
}

const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timestamp) => runInAct(() => callback(timestamp)));

notifyManager.setScheduler((callback) => setTimeout(() => runInAct(callback), 0));
