import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { MoneyInput } from '../../hooks/gifts/useMoneyInput';
import { createStyles } from '../../theme';
import { formatAmountInput, formatMoney } from '../../utils/money';
import { Chip } from '../Chip';
import { TextField } from '../TextField';
import { CurrencySheet } from './CurrencySheet';

const EXAMPLE_MAJOR_UNITS = 24.5;
const MAX_TEXT_LENGTH = 20;

interface MoneyFieldProps {
  label: string;
  input: MoneyInput;
  showsError: boolean;
  isCurrencyLocked?: boolean;
}

export function MoneyField({ label, input, showsError, isCurrencyLocked }: MoneyFieldProps) {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { text, currency, amount, error } = input;
  const { code, name, fractionDigits } = currency;
  const errorKey = error === 'ambiguous' && fractionDigits === 0 ? 'ambiguousWhole' : error;
  const errorParams = {
    text,
    code,
    digits: text.replace(/[.,]/g, ''),
    example: formatAmountInput(EXAMPLE_MAJOR_UNITS * 10 ** fractionDigits, fractionDigits),
  };
  return (
    <>
      <TextField
        label={label}
        inputMode={fractionDigits === 0 ? 'numeric' : 'decimal'}
        maxLength={MAX_TEXT_LENGTH}
        placeholder={formatAmountInput(0, fractionDigits)}
        value={text}
        onChangeText={input.setText}
        hint={amount ? formatMoney(amount, currency) : undefined}
        error={showsError && errorKey ? t(`amount.${errorKey}`, errorParams) : undefined}
        trailing={
          <Chip
            label={code}
            aria-label={t('currency.change', { name })}
            trailingIcon={isCurrencyLocked ? 'lock-closed' : 'chevron-down'}
            disabled={isCurrencyLocked}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerOpen(true);
            }}
            style={styles.currency}
          />
        }
      />
      <CurrencySheet visible={isPickerOpen} input={input} onClose={() => setIsPickerOpen(false)} />
    </>
  );
}

const useStyles = createStyles(() => ({ currency: { marginEnd: 6 } }));
