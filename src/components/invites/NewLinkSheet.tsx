import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCreateLink } from '../../hooks/invites/useInviteLinks';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const MAX_USES_OPTIONS = [1, 5, 25, 200];

interface NewLinkSheetProps {
  chatId: string;
  visible: boolean;
  onClose: () => void;
}

export function NewLinkSheet({ chatId, visible, onClose }: NewLinkSheetProps) {
  const { t } = useTranslation('invites');
  const createLink = useCreateLink(chatId);
  const [clientId, setClientId] = useState(randomUUID);
  const [maxUses, setMaxUses] = useState(1);

  const finishCreation = () => {
    setClientId(randomUUID());
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      caption={t('links.create')}
      title={t('links.createTitle')}
      padded={false}
      footer={
        <Button
          label={t('links.createConfirm')}
          loading={createLink.isPending}
          onPress={() => createLink.mutate({ clientId, maxUses }, { onSuccess: finishCreation })}
        />
      }
    >
      <View role="radiogroup" aria-label={t('links.createTitle')}>
        {MAX_USES_OPTIONS.map((count) => (
          <ListRow
            key={count}
            role="radio"
            title={t('links.people', { count })}
            checked={count === maxUses}
            onPress={() => setMaxUses(count)}
          />
        ))}
      </View>
    </Sheet>
  );
}
