import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visibility } from '../../api/chats';
import { ListRow } from '../ListRow';
import { VISIBILITY_ICONS } from './ChatBadges';

const VISIBILITIES = ['private', 'public'] as const satisfies Visibility[];

interface VisibilityPickerProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityPicker({ value, onChange }: VisibilityPickerProps) {
  const { t } = useTranslation('chats');
  return (
    <View role="radiogroup" aria-label={t('form.visibility')}>
      {VISIBILITIES.map((visibility) => (
        <ListRow
          key={visibility}
          role="radio"
          icon={VISIBILITY_ICONS[visibility]}
          title={t(`visibility.${visibility}`)}
          subtitle={t(`visibilityDescriptions.${visibility}`)}
          checked={visibility === value}
          onPress={() => onChange(visibility)}
        />
      ))}
    </View>
  );
}
