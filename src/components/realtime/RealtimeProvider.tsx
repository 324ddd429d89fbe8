import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { api } from '../../api/client';
import { createSocketClient, type SocketClient } from '../../api/socket';
import { createSyncApi } from '../../api/syncApi';
import { getAppConfig } from '../../config';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { SocketContext } from '../../hooks/realtime/useSocket';
import { MessagingContext } from '../../hooks/thread/useMessaging';
import { createMessagingClient, type MessagingClient } from '../../messaging/messagingClient';
import { useServices } from '../../services/ServicesContext';
import { EMPTY_DRAFT, getDraftKey, writeDraft } from '../../stores/draftStore';
import { endSession, useSessionStore } from '../../stores/sessionStore';
import { openUpgradeSheet } from '../../stores/upgradeSheetStore';
import { FeatureListeners } from './FeatureListeners';

/** Owns the signed-in account's socket, outbox and sync. Remount it for each account. */
export function RealtimeProvider({ children }: PropsWithChildren) {
  const userId = useCurrentUserId();
  const queryClient = useQueryClient();
  const { createSocketTransport } = useServices();

  const [socket] = useState(() => {
    const transport = createSocketTransport({
      url: getAppConfig().apiUrl,
      getToken: () => useSessionStore.getState().session?.token ?? null,
    });
    return createSocketClient(transport, endSession);
  });
  const [messaging] = useState(() =>
    createMessagingClient({
      userId,
      socket,
      queryClient,
      api: createSyncApi(api),
      storage: AsyncStorage,
      createClientId: randomUUID,
      onSendRefused: ({ code, details }) => {
        if (code === 'quota_exceeded') openUpgradeSheet(details);
      },
      onChatDiscarded: (chatId) => writeDraft(getDraftKey(userId, chatId), EMPTY_DRAFT),
    }),
  );
  useEffect(() => startRealtime(socket, messaging), [socket, messaging]);

  return (
    <SocketContext value={socket}>
      <MessagingContext value={messaging}>
        <FeatureListeners />
        {children}
      </MessagingContext>
    </SocketContext>
  );
}

function startRealtime(socket: SocketClient, messaging: MessagingClient): () => void {
  // A new connection skips the backoff, and does not wait for a dead one's ping timeout.
  function reconnectSocket(): void {
    socket.disconnect();
    socket.connect();
  }

  const stopFunctions = [
    messaging.start(),
    onlineManager.subscribe(reconnectSocket),
    focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      if (socket.isConnected()) void messaging.sync.checkVersions();
      else reconnectSocket();
    }),
    socket.disconnect,
  ];
  socket.connect();
  return () => stopFunctions.forEach((stop) => stop());
}
