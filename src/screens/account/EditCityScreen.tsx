import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CityEditor, type HomeLocation } from '../../components/account/CityEditor';
import { ProfileForm } from '../../components/account/ProfileForm';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

export function EditCityScreen() {
  const { t } = useTranslation('account');
  const { homeCity, lat, lng } = useCurrentUser();
  const [location, setLocation] = useState<HomeLocation>({ homeCity, lat, lng });
  return (
    <ProfileForm
      title={t('city.title')}
      message={t('onboarding.location.message')}
      update={location}
    >
      <CityEditor value={location} onChange={setLocation} />
    </ProfileForm>
  );
}
