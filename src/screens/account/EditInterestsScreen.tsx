import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InterestsEditor } from '../../components/account/InterestsEditor';
import { ProfileForm } from '../../components/account/ProfileForm';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

export function EditInterestsScreen() {
  const { t } = useTranslation('account');
  const [interests, setInterests] = useState(useCurrentUser().interests);
  return (
    <ProfileForm
      title={t('interests.title')}
      message={t('onboarding.interests.message')}
      update={{ interests }}
    >
      <InterestsEditor value={interests} onChange={setInterests} />
    </ProfileForm>
  );
}
