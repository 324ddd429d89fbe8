import { useTranslation } from 'react-i18next';

import { HostModeToggle } from '../../components/gameNight/HostModeToggle';
import { HostSetup } from '../../components/gameNight/HostSetup';
import { StackHeader } from '../../components/StackHeader';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import type { ScreenProps } from '../../navigation/types';

/** A chat's games picker with Host mode switched on. */
export function HostSetupScreen({ navigation, route }: ScreenProps<'HostSetup'>) {
  const { chatId } = route.params;
  const { t } = useTranslation('games');
  const { data: chat } = useChatQuery(chatId);
  return (
    <HostSetup
      chatId={chatId}
      header={<StackHeader title={t('picker.title')} subtitle={chat?.name} backIcon="close" />}
      onOpenGame={() => navigation.replace('HostGame')}
    >
      <HostModeToggle value onToggle={() => navigation.replace('GamePicker', { chatId })} />
    </HostSetup>
  );
}
