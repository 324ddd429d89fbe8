import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GiftSuggestion } from '../../api/gifts';
import { useGiftMutation } from '../../hooks/gifts/useGiftMutation';
import type { SuggestionRequest } from '../../hooks/gifts/useGiftSuggestions';
import { createStyles } from '../../theme';
import { formatMoney } from '../../utils/money';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Text } from '../Text';

interface SuggestionCardProps {
  chatId: string;
  request: SuggestionRequest;
  suggestion: GiftSuggestion;
}

export function SuggestionCard({ chatId, request, suggestion }: SuggestionCardProps) {
  const { t } = useTranslation(['gifts', 'common']);
  const styles = useStyles();
  const [clientId] = useState(randomUUID);
  const { title, reason, price } = suggestion;
  const { recipientId, currency } = request;
  const addIdea = useGiftMutation(chatId, (gifts) =>
    gifts.addIdea({ clientId, recipientId, title, price, currencyCode: currency.code, url: null }),
  );
  return (
    <Card tone="soft" style={styles.card}>
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="secondary">{reason}</Text>
        <Text variant="caption" weight="medium" color="accentText">
          {formatMoney(price, currency)}
        </Text>
      </View>
      {addIdea.isSuccess ? (
        <Badge tone="success" icon="checkmark" label={t('suggestions.added')} />
      ) : (
        <Chip
          tone="inverse"
          icon="add"
          label={t('common:actions.add')}
          aria-label={t('suggestions.addItem', { title })}
          disabled={addIdea.isPending}
          onPress={() => addIdea.mutate()}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
