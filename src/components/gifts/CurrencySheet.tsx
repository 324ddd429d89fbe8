import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MoneyInput } from '../../hooks/gifts/useMoneyInput';
import { createStyles } from '../../theme';
import { matchesSearch } from '../../utils/matchesSearch';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { TextField } from '../TextField';

const COMMON_CODES = ['EUR', 'USD', 'GBP', 'CHF', 'CAD', 'AUD', 'JPY', 'INR'];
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
  const results = input.currencies.filter(({ code, name }) =>
    searchText.trim()
      ? matchesSearch(`${code} ${name}`, searchText)
      : code === input.currency.code || COMMON_CODES.includes(code),
  );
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
