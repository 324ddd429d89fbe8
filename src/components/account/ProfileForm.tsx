import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileUpdate } from '../../api/account';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { Button } from '../Button';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { Text } from '../Text';

interface ProfileFormProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** The edited fields. Save is enabled while they differ from the profile. */
  update: ProfileUpdate;
  isValid?: boolean;
}

/** The frame of a screen that edits some fields of the profile. */
export function ProfileForm({
  title,
  message,
  update,
  isValid = true,
  children,
}: ProfileFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const isDirty = JSON.stringify({ ...user, ...update }) !== JSON.stringify(user);
  const allowLeaving = useDiscardConfirmation(isDirty);

  const saveProfile = () =>
    updateProfile.mutate(update, {
      onSuccess: () => {
        allowLeaving();
        navigation.goBack();
      },
    });

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={t('actions.save')}
          disabled={!isDirty || !isValid}
          loading={updateProfile.isPending}
          onPress={saveProfile}
        />
      }
    >
      {message ? (
        <Text variant="message" color="textMuted">
          {message}
        </Text>
      ) : null}
      {children}
    </Screen>
  );
}
