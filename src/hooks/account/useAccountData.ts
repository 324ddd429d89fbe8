import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/client';
import { resolveApiUrl } from '../../config';
import { deleteAllPendingFiles, saveRemoteFile } from '../../services/media/localFiles';
import { removeAccountStorage } from '../../stores/accountStorage';
import { endSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { useCurrentUserId } from './useCurrentUser';

export function useExportAccount() {
  return useMutation({
    mutationFn: async () => {
      const { url, fileName } = await api.post('/api/v1/me/archive-links');
      await saveRemoteFile(resolveApiUrl(url), fileName, 'application/zip');
    },
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const userId = useCurrentUserId();
  return useMutation({
    mutationFn: () => api.delete('/api/v1/me'),
    onSuccess: () => {
      endSession();
      showToast(t('deletion.done'));
      return Promise.allSettled([removeAccountStorage(userId), deleteAllPendingFiles(userId)]);
    },
  });
}
