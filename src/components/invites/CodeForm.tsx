import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { parseLinkCode } from '../../utils/linkCodes';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface CodeFormProps {
  label: string;
  onSubmit: (code: string) => void;
}

/** Takes a typed code or a pasted link. */
export function CodeForm({ label, onSubmit }: CodeFormProps) {
  const { t } = useTranslation(['invites', 'common']);
  const styles = useStyles();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = parseLinkCode(text);

  const submitCode = () => {
    setIsSubmitted(true);
    if (code) onSubmit(code);
  };

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label={label}
        placeholder={t('byCode.placeholder')}
        hint={t('byCode.explanation')}
        error={isSubmitted && !code ? t('byCode.invalid') : null}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button label={t('common:actions.continue')} onPress={submitCode} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
}));
