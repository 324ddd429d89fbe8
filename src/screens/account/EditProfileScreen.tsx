import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '../../components/account/DisplayNameField';
import { PhotoEditor } from '../../components/account/PhotoEditor';
import { ProfileForm } from '../../components/account/ProfileForm';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const [name, setName] = useState(user.displayName);
  const displayName = name.trim();
  return (
    <ProfileForm title={t('profile.title')} update={{ displayName }} isValid={displayName !== ''}>
      <PhotoEditor />
      <DisplayNameField
        value={name}
        error={displayName === '' ? t('profile.nameRequired') : null}
        onChangeText={setName}
      />
      <Text variant="caption" color="textMuted">
        {t('profile.email', { email: user.email })}
      </Text>
    </ProfileForm>
  );
}
