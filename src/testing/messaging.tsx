import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PropsWithChildren } from 'react';

import { createMemorySocketServer } from '../../dev/memorySocketServer';
import { RealtimeProvider } from '../components/realtime/RealtimeProvider';
import { useDraftStore } from '../stores/draftStore';
import { apiMock } from './apiMock';
import { CHAT_ID } from './messages';
import type { RenderOptions } from './render';

afterEach(async () => {
  useDraftStore.setState({ drafts: {} });
  await AsyncStorage.clear();
});

/** An in-memory socket server, with the render options that connect the app's client to it. */
export function createRealtimeSetup() {
  const server = createMemorySocketServer();
  // The client checks its chats' versions on each connection.
  const versions = [{ chatId: CHAT_ID, threadVersion: 0 }];
  apiMock.onGet('/api/v1/chats/versions').reply(200, { versions, syncEpoch: 'initial' });
  const renderOptions: RenderOptions = {
    services: { createSocketTransport: () => server.transport },
    wrapper: ({ children }: PropsWithChildren) => <RealtimeProvider>{children}</RealtimeProvider>,
  };
  return { server, renderOptions };
}
