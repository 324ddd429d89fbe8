import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { CODE_LENGTH, CodeInput } from '../../components/account/CodeInput';
import { FormColumn } from '../../components/account/FormColumn';
import { StepIntro } from '../../components/account/StepIntro';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Text } from '../../components/Text';
import { useRequestCode, useSignInWithCode } from '../../hooks/account/useSignIn';
import { translateError } from '../../i18n/translateError';
import type { ScreenProps } from '../../navigation/types';
import { playHaptic } from '../../services/haptics';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { formatDuration } from '../../utils/dates';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('account');
  const signIn = useSignInWithCode();
  const [code, setCode] = useState('');

  const submitCode = (completeCode: string) =>
    signIn.mutate(
      { email, code: completeCode },
      {
        onError: (error) => {
          playHaptic('error');
          if (error instanceof ApiError && !error.isTransient) setCode('');
        },
      },
    );

  const changeCode = (nextCode: string) => {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  };

  return (
    <Screen hideOfflineBanner header={<StackHeader title={t('code.header')} />}>
      <FormColumn>
        <StepIntro
          icon="mail-outline"
          tint="sky"
          title={t('code.title')}
          message={t('code.message', { email })}
        />
        <CodeInput
          label={t('code.label')}
          value={code}
          isInvalid={signIn.isError}
          onChange={changeCode}
        />
        {signIn.isError && (
          <Text role="alert" variant="caption" color="danger">
            {translateError(signIn.error)}
          </Text>
        )}
        <Button
          label={t('code.submit')}
          disabled={code.length < CODE_LENGTH}
          loading={signIn.isPending}
          onPress={() => submitCode(code)}
        />
        <ResendButton email={email} />
      </FormColumn>
    </Screen>
  );
}

function ResendButton({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const requestCode = useRequestCode();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  const resendCode = () =>
    requestCode.mutate(email, {
      onSuccess: () => {
        setRemainingSeconds(RESEND_DELAY_SECONDS);
        showToast(t('code.resent'));
      },
      onError: showErrorToast,
    });

  if (isWaiting) {
    return (
      <Text variant="secondary" color="textMuted" align="center">
        {t('code.resendIn', { duration: formatDuration(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      label={t('code.resend')}
      loading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
