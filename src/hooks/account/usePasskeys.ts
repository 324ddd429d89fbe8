import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountKeys } from '../../api/account';
import { api } from '../../api/client';
import { getDeviceName } from '../../services/deviceName';
import { createPasskey, signWithPasskey } from '../../services/passkeys';
import { startSession } from '../../stores/sessionStore';

export function useSignInWithPasskey() {
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.post('/api/v1/auth/passkey-challenges');
      const credential = await signWithPasskey(options);
      if (credential === null) return;
      const body = { challengeId, credential, deviceName: await getDeviceName() };
      const { token } = await api.post('/api/v1/auth/passkey-sessions', { body });
      await startSession(token);
    },
  });
}

export function usePasskeysQuery() {
  return useQuery({
    queryKey: accountKeys.passkeys,
    queryFn: ({ signal }) => api.get('/api/v1/me/passkeys', { signal }),
  });
}

export function useAddPasskey() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await api.post('/api/v1/me/passkey-challenges');
      const credential = await createPasskey(options);
      if (credential === null) return;
      const body = { challengeId, credential, deviceName: await getDeviceName() };
      await api.post('/api/v1/me/passkeys', { body });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.passkeys }),
  });
}

export function useRemovePasskey() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passkeyId: string) =>
      api.delete('/api/v1/me/passkeys/{passkey_id}', { path: { passkey_id: passkeyId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountKeys.passkeys }),
  });
}
