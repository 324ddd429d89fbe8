import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_GIFT_HINT_LENGTH } from '../../api/gifts';
import { Button } from '../../components/Button';
import { GiftDataGate } from '../../components/gifts/GiftDataGate';
import { GiftSection } from '../../components/gifts/GiftSection';
import { MoneyField } from '../../components/gifts/MoneyField';
import { RecipientField } from '../../components/gifts/RecipientField';
import { SuggestionCard } from '../../components/gifts/SuggestionCard';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { GiftData } from '../../hooks/gifts/useGiftData';
import { useGiftSuggestions } from '../../hooks/gifts/useGiftSuggestions';
import { useMoneyInput } from '../../hooks/gifts/useMoneyInput';
import { useIsOnline } from '../../hooks/useIsOnline';
import { translateError } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/types';

export function GiftSuggestionsScreen({ route }: ScreenProps<'GiftSuggestions'>) {
  const { t } = useTranslation('gifts');
  return (
    <GiftDataGate chatId={route.params.chatId} title={t('suggestions.title')}>
      {(data) => <SuggestionsForm data={data} />}
    </GiftDataGate>
  );
}

function SuggestionsForm({ data }: { data: GiftData }) {
  const { t } = useTranslation('gifts');
  const isOnline = useIsOnline();
  const [recipientId, setRecipientId] = useState<string | null>();
  const [hint, setHint] = useState('');
  const [showsErrors, setShowsErrors] = useState(false);
  const budget = useMoneyInput(data);
  const suggestions = useGiftSuggestions(data.chat.id);
  const header = <StackHeader title={t('suggestions.title')} subtitle={t('suggestions.private')} />;

  const submitForm = () => {
    setShowsErrors(true);
    if (recipientId === undefined || !budget.amount) return;
    Keyboard.dismiss();
    suggestions.mutate({ recipientId, budget: budget.amount, currency: budget.currency, hint });
  };

  if (suggestions.isSuccess) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            variant="secondary"
            label={t('suggestions.requestAgain')}
            onPress={suggestions.reset}
          />
        }
      >
        <GiftSection title={t('suggestions.results')}>
          {suggestions.data.map((suggestion) => (
            <SuggestionCard
              key={suggestion.title}
              chatId={data.chat.id}
              request={suggestions.variables}
              suggestion={suggestion}
            />
          ))}
        </GiftSection>
      </Screen>
    );
  }

  const footer = (
    <>
      {suggestions.isError && (
        <Text role="alert" variant="caption" color="danger">
          {translateError(suggestions.error)}
        </Text>
      )}
      <Button
        icon="sparkles"
        label={t('suggestions.request')}
        loading={suggestions.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <RecipientField
        chat={data.chat}
        value={recipientId}
        onChange={setRecipientId}
        showsError={showsErrors}
      />
      <MoneyField label={t('suggestions.budget')} input={budget} showsError={showsErrors} />
      <TextField
        multiline
        label={t('suggestions.hint')}
        placeholder={t('suggestions.hintPlaceholder')}
        hint={t('suggestions.source')}
        maxLength={MAX_GIFT_HINT_LENGTH}
        value={hint}
        onChangeText={setHint}
      />
    </Screen>
  );
}
