import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api } from '../../api/client';
import { deleteAllPendingFiles } from '../../services/media/localFiles';
import { saveTextFile } from '../../services/textFiles';
import { endSession } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { removeAccountStorage } from '../../stores/accountStorage';
import { useCurrentUserId } from './useCurrentUser';

export function useExportAccount() {
  return useMutation({
    mutationFn: async () => {
      const accountExport = await api.get('/api/v1/me/export');
      const fileName = `emcee-data-${accountExport.exportedAt.slice(0, 10)}.json`;
      await saveTextFile(fileName, JSON.stringify(accountExport, null, 2), 'application/json');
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
