import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProfileUpdate } from '../../api/account';
import { CityEditor, type HomeLocation } from '../../components/account/CityEditor';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { FormColumn } from '../../components/account/FormColumn';
import { FreeTimesEditor } from '../../components/account/FreeTimesEditor';
import { InterestsEditor } from '../../components/account/InterestsEditor';
import { STEP_APPEARANCES, type ProfileStep } from '../../components/account/stepAppearances';
import { StepIntro } from '../../components/account/StepIntro';
import { HostAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createStyles } from '../../theme';

const STEPS: ProfileStep[] = ['name', 'interests', 'freeTimes', 'location'];

export function OnboardingScreen() {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const [name, setName] = useState('');
  const [interests, setInterests] = useState(user.interests);
  const [freeTimes, setFreeTimes] = useState(user.freeTimes);
  const [location, setLocation] = useState<HomeLocation>({
    homeCity: user.homeCity,
    lat: user.lat,
    lng: user.lng,
  });
  const step = STEPS[stepIndex] ?? 'name';
  const isLastStep = stepIndex === STEPS.length - 1;
  const updatesByStep: Record<ProfileStep, ProfileUpdate> = {
    name: name.trim() ? { displayName: name.trim() } : {},
    interests: { interests },
    freeTimes: { freeTimes },
    location,
  };

  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useAndroidBack(stepIndex > 0, showPreviousStep);

  const finishOnboarding = (update: ProfileUpdate) =>
    updateProfile.mutate({ ...update, isOnboarded: true });
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const skipStep = () => (isLastStep ? finishOnboarding({}) : showNextStep());
  const saveStep = () =>
    isLastStep
      ? finishOnboarding(updatesByStep[step])
      : updateProfile.mutate(updatesByStep[step], { onSuccess: showNextStep });

  return (
    <Screen
      key={step}
      header={
        <View style={styles.header}>
          <View style={styles.headerSide}>
            {stepIndex > 0 && (
              <IconButton
                icon="chevron-back"
                label={t('common:actions.back')}
                onPress={showPreviousStep}
              />
            )}
          </View>
          <ProgressBar
            label={t('onboarding.progress', { step: stepIndex + 1, stepCount: STEPS.length })}
            progress={(stepIndex + 1) / STEPS.length}
            style={styles.progress}
          />
          <Button
            variant="ghost"
            size="small"
            label={t('common:actions.skip')}
            disabled={updateProfile.isPending}
            onPress={skipStep}
          />
        </View>
      }
      footer={
        <FormColumn>
          <Button
            label={isLastStep ? t('onboarding.finish') : t('common:actions.continue')}
            loading={updateProfile.isPending}
            onPress={saveStep}
          />
        </FormColumn>
      }
    >
      <FormColumn>
        <StepIntro
          {...STEP_APPEARANCES[step]}
          title={t(`onboarding.${step}.title`)}
          message={t(`onboarding.${step}.message`, { name: user.displayName })}
        />
        {step === 'name' && (
          <>
            <DisplayNameField value={name} onChangeText={setName} onSubmitEditing={saveStep} />
            <Card style={styles.notice}>
              <HostAvatar />
              <Text variant="caption" color="textMuted" style={styles.noticeText}>
                {t('onboarding.name.aiNotice')}
              </Text>
            </Card>
          </>
        )}
        {step === 'interests' && <InterestsEditor value={interests} onChange={setInterests} />}
        {step === 'freeTimes' && <FreeTimesEditor value={freeTimes} onChange={setFreeTimes} />}
        {step === 'location' && <CityEditor value={location} onChange={setLocation} />}
      </FormColumn>
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  header: {
    width: '100%',
    maxWidth: 476,
    minHeight: layout.headerHeight,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 6,
  },
  headerSide: { width: 60, alignItems: 'flex-start' },
  progress: { flex: 1 },
  notice: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  noticeText: { flex: 1 },
}));
