import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { City } from '../../api/places';
import { Sheet } from '../Sheet';
import { CitySearch } from './CitySearch';

interface CityPickerSheetProps extends PropsWithChildren {
  visible: boolean;
  onClose: () => void;
  onSelect: (city: City) => void;
}

/** Closes itself after a selection. `children` are shown below the search. */
export function CityPickerSheet({ visible, onClose, onSelect, children }: CityPickerSheetProps) {
  const { t } = useTranslation('plans');
  const selectCity = (city: City) => {
    onSelect(city);
    onClose();
  };
  return (
    <Sheet visible={visible} onClose={onClose} title={t('city.sheetTitle')} padded={false}>
      <CitySearch onSelect={selectCity} />
      {children}
    </Sheet>
  );
}
