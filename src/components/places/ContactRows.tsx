import { useTranslation } from 'react-i18next';

import { openDirections, openExternalUrl, openPhoneDialer } from '../../services/externalLinks';
import { ListRow } from '../ListRow';
import { formatWebsite } from './placeText';

interface ContactRowsProps {
  address: string | null;
  website: string | null;
  phone: string | null;
  lat: number | null;
  lng: number | null;
}

/** The address, website and phone of a place, each opening the phone's own app. */
export function ContactRows({ address, website, phone, lat, lng }: ContactRowsProps) {
  const { t } = useTranslation('plans');
  const destination = lat === null || lng === null ? address : `${lat},${lng}`;
  return (
    <>
      {destination ? (
        <ListRow
          icon="navigate-outline"
          title={address ?? t('places.directions')}
          chevron
          onPress={() => openDirections(destination)}
        />
      ) : null}
      {website ? (
        <ListRow
          role="link"
          icon="globe-outline"
          title={formatWebsite(website)}
          chevron
          onPress={() => openExternalUrl(website)}
        />
      ) : null}
      {phone ? (
        <ListRow icon="call-outline" title={phone} chevron onPress={() => openPhoneDialer(phone)} />
      ) : null}
    </>
  );
}
