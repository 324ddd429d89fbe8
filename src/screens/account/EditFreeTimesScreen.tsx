import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FreeTimesEditor } from '../../components/account/FreeTimesEditor';
import { ProfileForm } from '../../components/account/ProfileForm';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

export function EditFreeTimesScreen() {
  const { t } = useTranslation('account');
  const [freeTimes, setFreeTimes] = useState(useCurrentUser().freeTimes);
  return (
    <ProfileForm
      title={t('freeTimes.title')}
      message={t('onboarding.freeTimes.message')}
      update={{ freeTimes }}
    >
      <FreeTimesEditor value={freeTimes} onChange={setFreeTimes} />
    </ProfileForm>
  );
}
