import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../stores/confirmationStore';
import { usePushPromptStore } from '../../stores/pushPromptStore';
import { useCurrentUserId } from '../account/useCurrentUser';
import { useServerEvent } from '../realtime/useServerEvent';
import { usePushPermission } from './usePushPermission';

/** Offers notifications once, after the user's first message. */
export function usePushPrompt(): void {
  const { t } = useTranslation('push');
  const userId = useCurrentUserId();
  const { permission, requestPermission } = usePushPermission();

  const offerNotifications = async () => {
    usePushPromptStore.setState({ hasPrompted: true });
    const isAccepted = await requestConfirmation({
      title: t('prompt.title'),
      message: t('prompt.message'),
      confirmLabel: t('prompt.accept'),
      cancelLabel: t('prompt.decline'),
    });
    if (isAccepted) requestPermission();
  };

  useServerEvent('message:new', ({ authorId }) => {
    const { hasPrompted } = usePushPromptStore.getState();
    if (authorId === userId && permission === 'askable' && !hasPrompted) void offerNotifications();
  });
}
