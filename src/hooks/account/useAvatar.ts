import { useMutation } from '@tanstack/react-query';

import type { CurrentUser } from '../../api/account';
import { api } from '../../api/client';
import { uploadFile } from '../../api/uploadFile';
import { pickProfilePhoto } from '../../services/media/pickers';
import { storeProfile } from './useUpdateProfile';

export function useChangeAvatar() {
  return useMutation({
    mutationFn: async () => {
      const photo = await pickProfilePhoto();
      if (photo === null) return;
      await storeProfile(
        await uploadFile<CurrentUser>({ method: 'put', url: '/api/v1/me/avatar', uri: photo.uri }),
      );
    },
  });
}

export function useRemoveAvatar() {
  return useMutation({
    mutationFn: () => api.delete('/api/v1/me/avatar'),
    onSuccess: storeProfile,
  });
}
