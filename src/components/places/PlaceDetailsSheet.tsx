import { useTranslation } from 'react-i18next';

import type { Place } from '../../api/places';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { ContactRows } from './ContactRows';
import { OpeningHours } from './OpeningHours';
import { OpenStreetMapCredit } from './OpenStreetMapCredit';
import { formatPlaceSummary } from './placeText';

interface PlaceDetailsSheetProps {
  place: Place;
  visible: boolean;
  onClose: () => void;
  onMakePlan?: () => void;
}

export function PlaceDetailsSheet({ place, visible, onClose, onMakePlan }: PlaceDetailsSheetProps) {
  const { t } = useTranslation('plans');
  const makePlan = () => {
    onClose();
    onMakePlan?.();
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      caption={formatPlaceSummary(place)}
      title={place.name}
      padded={false}
      footer={onMakePlan && <Button label={t('makePlan')} onPress={makePlan} />}
    >
      <ContactRows {...place} />
      <OpeningHours place={place} />
      <OpenStreetMapCredit />
    </Sheet>
  );
}
