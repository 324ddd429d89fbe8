import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/client';
import { MAX_GIFT_URL_LENGTH, type GiftItem, type GiftsApi } from '../../api/gifts';
import { parseWebUrl } from '../../hooks/gifts/giftLinks';
import type { GiftData } from '../../hooks/gifts/useGiftData';
import { useGiftMutation } from '../../hooks/gifts/useGiftMutation';
import { useMoneyInput } from '../../hooks/gifts/useMoneyInput';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { TextField } from '../TextField';
import { GiftTitleField } from './GiftTitleField';
import { MoneyField } from './MoneyField';

type ItemInput = Schemas['GiftItemInput'];

interface GiftItemFormProps {
  data: GiftData;
  heading: string;
  item?: GiftItem;
  saveItem: (gifts: GiftsApi, body: ItemInput, clientId: string) => Promise<unknown>;
  /** Rendered above the item's fields. */
  renderIntro: (showsErrors: boolean) => ReactNode;
  isIntroValid?: boolean;
}

/** The screen that adds or edits an idea or a wish. */
export function GiftItemForm(props: GiftItemFormProps) {
  const { data, heading, item, saveItem, renderIntro, isIntroValid = true } = props;
  const { t } = useTranslation(['gifts', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [clientId] = useState(randomUUID);
  const [title, setTitle] = useState(item?.title ?? '');
  const [link, setLink] = useState(item?.url ?? '');
  const [showsErrors, setShowsErrors] = useState(false);
  const price = useMoneyInput(data, item?.price, item?.currency);
  const mutation = useGiftMutation(data.chat.id, (gifts, body: ItemInput) =>
    saveItem(gifts, body, clientId),
  );
  const allowLeaving = useDiscardConfirmation(
    title !== (item?.title ?? '') || link !== (item?.url ?? '') || price.isDirty,
  );
  const url = link.trim() ? parseWebUrl(link) : null;
  const isPriceValid = !price.error || price.error === 'missing';

  const closeForm = () => {
    allowLeaving();
    navigation.goBack();
  };
  const submitForm = () => {
    setShowsErrors(true);
    if (!isIntroValid || !title.trim() || !isPriceValid || url === undefined) return;
    const body = { title, url, price: price.amount ?? null, currencyCode: price.currency.code };
    mutation.mutate(body, { onSuccess: closeForm });
  };

  return (
    <Screen
      header={<StackHeader title={heading} subtitle={data.chat.name} />}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={mutation.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      {renderIntro(showsErrors)}
      <GiftTitleField value={title} onChange={setTitle} showsError={showsErrors} />
      <MoneyField label={t('item.price')} input={price} showsError={showsErrors && !isPriceValid} />
      <TextField
        label={t('item.link')}
        placeholder={t('item.linkPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_GIFT_URL_LENGTH}
        value={link}
        onChangeText={setLink}
        error={showsErrors && url === undefined ? t('item.linkInvalid') : undefined}
      />
    </Screen>
  );
}
