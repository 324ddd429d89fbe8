import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHero } from '../../components/account/BrandHero';
import { FormColumn } from '../../components/account/FormColumn';
import { LegalLinks } from '../../components/account/LegalLinks';
import { SignInExtrasContext } from '../../components/account/SignInExtrasContext';
import { Button } from '../../components/Button';
import { useIsKeyboardVisible } from '../../components/platform/keyboard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useSignInWithPasskey } from '../../hooks/account/usePasskeys';
import { useRequestCode } from '../../hooks/account/useSignIn';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { translateError } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/types';
import { arePasskeysSupported } from '../../services/passkeys';
import { createStyles } from '../../theme';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const renderExtras = useContext(SignInExtrasContext);
  const requestCode = useRequestCode();
  const [emailText, setEmailText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);

  const submitEmail = () => {
    const email = emailText.trim();
    if (!EMAIL_PATTERN.test(email)) return setErrorText(t('signIn.invalidEmail'));
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError: (error) => setErrorText(translateError(error)),
    });
  };

  const form = (
    <FormColumn>
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        value={emailText}
        error={errorText}
        onChangeText={(text) => {
          setEmailText(text);
          setErrorText(null);
        }}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={t('signIn.requestCode')}
        loading={requestCode.isPending}
        onPress={submitEmail}
      />
      {/* Above the keyboard, a small phone has room only for the field and its button. */}
      {!isKeyboardVisible && <PasskeyAndNotices />}
    </FormColumn>
  );

  // On a phone the form is the footer, which stays above the keyboard.
  return (
    <Screen hideOfflineBanner footer={!isWide && form} contentStyle={styles.content}>
      <FormColumn style={styles.hero}>
        <BrandHero />
        {renderExtras?.()}
      </FormColumn>
      {isWide && form}
    </Screen>
  );
}

function PasskeyAndNotices() {
  const { t } = useTranslation(['account', 'common']);
  const signInWithPasskey = useSignInWithPasskey();
  return (
    <>
      {arePasskeysSupported() && (
        <Button
          variant="secondary"
          icon="finger-print"
          label={t('signIn.usePasskey')}
          loading={signInWithPasskey.isPending}
          onPress={() => signInWithPasskey.mutate()}
        />
      )}
      <View>
        <Text variant="caption" color="textMuted" align="center">
          {t('common:disclaimer')}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  content: { justifyContent: 'center' },
  hero: { flexGrow: 1 },
}));
