import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MoneyInput } from '../../hooks/gifts/useMoneyInput';
import { createStyles } from '../../theme';
import { matchesSearch } from '../../utils/matchesSearch';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'JPY', 'INR'];
const MAX_RESULT_COUNT = 30;

interface CurrencySheetProps {
  visible: boolean;
  input: MoneyInput;
  onClose: () => void;
}

export function CurrencySheet({ visible, input, onClose }: CurrencySheetProps) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const suggestedCodes = [...new Set([input.currency.code, ...COMMON_CODES])];
  const results = searchText.trim()
    ? input.currencies.filter(({ code, name }) => matchesSearch(`${code} ${name}`, searchText))
    : suggestedCodes.flatMap((code) => input.currencies.filter((item) => item.code === code));
  return (
    <Sheet visible={visible} onClose={onClose} title={t('currency.title')} padded={false}>
      <TextField
        variant="search"
        label={t('currency.search')}
        placeholder={t('currency.search')}
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={styles.inset}
      />
      {results.slice(0, MAX_RESULT_COUNT).map((currency) => (
        <ListRow
          key={currency.code}
          role="radio"
          title={currency.name}
          value={currency.code}
          checked={currency.code === input.currency.code}
          onPress={() => {
            input.setCurrency(currency);
            onClose();
          }}
        />
      ))}
      {results.length === 0 && (
        <Text color="textMuted" style={styles.inset}>
          {t('currency.noMatch')}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
