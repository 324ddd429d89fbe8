import { useTranslation } from 'react-i18next';

import { GiftDataGate } from '../../components/gifts/GiftDataGate';
import { GiftItemForm } from '../../components/gifts/GiftItemForm';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/types';

export function WishFormScreen({ route }: ScreenProps<'WishForm'>) {
  const { chatId, wishId } = route.params;
  const { t } = useTranslation('gifts');
  const heading = t(wishId ? 'wishes.edit' : 'wishes.new');
  return (
    <GiftDataGate chatId={chatId} title={heading} entryId={wishId}>
      {(data) => (
        <GiftItemForm
          data={data}
          heading={heading}
          item={data.board.ownWishes.find(({ id }) => id === wishId)}
          saveItem={(gifts, body, clientId) =>
            wishId ? gifts.editWish(wishId, body) : gifts.addWish({ ...body, clientId })
          }
          renderIntro={() => (
            <Text variant="secondary" color="textMuted">
              {t('wishes.ownHint')}
            </Text>
          )}
        />
      )}
    </GiftDataGate>
  );
}
