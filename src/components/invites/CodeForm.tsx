import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIdentifyCode, type LinkCode } from '../../hooks/invites/useLinkCodes';
import { translateError } from '../../i18n/translateError';
import { createStyles } from '../../theme';
import { parseLinkCode } from '../../utils/linkCodes';
import { Button } from '../Button';
import { TextField } from '../TextField';

interface CodeFormProps {
  label: string;
  onIdentify: (linkCode: LinkCode) => void;
}

/** Takes the typed code or the pasted link of a chat, a plan or a friend. */
export function CodeForm({ label, onIdentify }: CodeFormProps) {
  const { t } = useTranslation(['invites', 'common']);
  const styles = useStyles();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const identifyCode = useIdentifyCode();

  const changeText = (nextText: string) => {
    setText(nextText);
    setErrorText(null);
  };
  const submitCode = () => {
    const code = parseLinkCode(text);
    if (code === null) return setErrorText(t('byCode.invalid'));
    setErrorText(null);
    identifyCode.mutate(code, {
      onSuccess: onIdentify,
      onError: (error) => setErrorText(translateError(error)),
    });
  };

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label={label}
        placeholder={t('byCode.placeholder')}
        hint={t('byCode.explanation')}
        error={errorText}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button
        label={t('common:actions.continue')}
        loading={identifyCode.isPending}
        onPress={submitCode}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  form: { gap: spacing.lg },
}));
