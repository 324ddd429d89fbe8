import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';
import { getDeviceName } from '../../services/deviceName';
import { startSession } from '../../stores/sessionStore';

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => api.post('/api/v1/auth/codes', { body: { email } }),
    meta: { handlesError: true },
  });
}

export function useSignInWithCode() {
  return useMutation({
    mutationFn: async (credentials: { email: string; code: string }) => {
      const body = { ...credentials, deviceName: await getDeviceName() };
      const { token } = await api.post('/api/v1/auth/sessions', { body });
      await startSession(token);
    },
    meta: { handlesError: true },
  });
}
