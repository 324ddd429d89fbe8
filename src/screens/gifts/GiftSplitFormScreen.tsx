import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipField } from '../../components/gifts/ChipField';
import { GiftDataGate } from '../../components/gifts/GiftDataGate';
import { GiftTitleField } from '../../components/gifts/GiftTitleField';
import { MoneyField } from '../../components/gifts/MoneyField';
import { RecipientField } from '../../components/gifts/RecipientField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import type { GiftData } from '../../hooks/gifts/useGiftData';
import { usePersonLabel } from '../../hooks/gifts/usePersonLabel';
import { useSplitForm } from '../../hooks/gifts/useSplitForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { formatMoney } from '../../utils/money';
import { toggleItem } from '../../utils/toggleItem';

export function GiftSplitFormScreen(props: ScreenProps<'GiftSplitForm'>) {
  const { chatId, splitId } = props.route.params;
  const { t } = useTranslation('gifts');
  const heading = t(splitId ? 'splits.edit' : 'splits.new');
  return (
    <GiftDataGate chatId={chatId} title={heading} entryId={splitId}>
      {(data) => <SplitForm {...props} data={data} heading={heading} />}
    </GiftDataGate>
  );
}

type SplitFormProps = ScreenProps<'GiftSplitForm'> & { data: GiftData; heading: string };

function SplitForm({ navigation, route, data, heading }: SplitFormProps) {
  const { chatId, splitId, itemId } = route.params;
  const { t } = useTranslation(['gifts', 'common']);
  const isOnline = useIsOnline();
  const userId = useCurrentUserId();
  const getLabel = usePersonLabel(chatId);
  const split = data.board.splits.find(({ id }) => id === splitId);
  const form = useSplitForm(data, split, itemId);
  const { values, updateValues, total, candidateIds, saveSplit } = form;
  const [showsErrors, setShowsErrors] = useState(false);
  const allowLeaving = useDiscardConfirmation(form.isDirty);
  const hasPayment = split?.shares.some((share) => share.paidAmount > 0) ?? false;

  const showSplits = () => {
    allowLeaving();
    navigation.popTo('Gifts', { chatId, tab: 'splits' });
  };
  const submitForm = () => {
    setShowsErrors(true);
    if (form.terms) saveSplit.mutate(form.terms, { onSuccess: showSplits });
  };
  const describeShares = () => {
    const [firstPayerId] = values.payerIds;
    if (!total.amount || !firstPayerId) return undefined;
    const share = Math.floor(total.amount / values.payerIds.length);
    const remainder = total.amount % values.payerIds.length;
    const unequalKey =
      firstPayerId === userId ? 'splits.unequalSharesForYou' : 'splits.unequalShares';
    return t(remainder === 0 ? 'splits.equalShares' : unequalKey, {
      amount: formatMoney(share, total.currency),
      firstAmount: formatMoney(share + remainder, total.currency),
      name: getLabel(firstPayerId),
    });
  };

  return (
    <Screen
      header={<StackHeader title={heading} subtitle={data.chat.name} />}
      footer={
        <Button
          label={t(split ? 'common:actions.save' : 'splits.start')}
          loading={saveSplit.isPending}
          disabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      {!split && (
        <RecipientField
          chat={data.chat}
          value={values.recipientId}
          onChange={(recipientId) => updateValues({ recipientId })}
          showsError={showsErrors}
        />
      )}
      <GiftTitleField
        value={values.title}
        onChange={(title) => updateValues({ title })}
        showsError={showsErrors}
      />
      <MoneyField
        label={t('splits.total')}
        input={total}
        showsError={showsErrors}
        isCurrencyLocked={hasPayment}
      />
      <ChipField
        role="group"
        label={t('splits.payers')}
        hint={describeShares()}
        error={values.payerIds.length === 0 ? t('splits.payersMissing') : undefined}
      >
        {candidateIds.map((id) => (
          <Chip
            key={id}
            label={getLabel(id)}
            icon={values.payerIds.includes(id) ? 'checkmark' : 'add'}
            selected={values.payerIds.includes(id)}
            onPress={() => updateValues({ payerIds: toggleItem(values.payerIds, id) })}
          />
        ))}
      </ChipField>
      <ChipField
        role="radiogroup"
        label={t('splits.collector')}
        error={values.collectorId ? undefined : t('splits.collectorMissing')}
      >
        {candidateIds.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={getLabel(id)}
            selected={id === values.collectorId}
            onPress={() => updateValues({ collectorId: id })}
          />
        ))}
      </ChipField>
      <Text variant="caption" color="textMuted">
        {t(hasPayment ? 'splits.paymentsKept' : 'splits.disclaimer')}
      </Text>
    </Screen>
  );
}
