import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PropsWithChildren } from 'react';

import { createMemorySocketServer } from '../../dev/memorySocketServer';
import { RealtimeProvider } from '../components/realtime/RealtimeProvider';
import { useDraftStore } from '../stores/draftStore';
import type { RenderOptions } from './render';

afterEach(async () => {
  useDraftStore.setState({ drafts: {} });
  await AsyncStorage.clear();
});

/** An in-memory socket server, with the render options that connect the app's client to it. */
export function createRealtimeSetup() {
  const server = createMemorySocketServer();
  const renderOptions: RenderOptions = {
    services: { createSocketTransport: () => server.transport },
    wrapper: ({ children }: PropsWithChildren) => <RealtimeProvider>{children}</RealtimeProvider>,
  };
  return { server, renderOptions };
}
