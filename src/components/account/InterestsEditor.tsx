import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Interest } from '../../api/account';
import { playHaptic } from '../../services/haptics';
import { createStyles, type IconName } from '../../theme';
import { toggleItem } from '../../utils/toggleItem';
import { Chip } from '../Chip';

const INTEREST_ICONS: Record<Interest, IconName> = {
  food: 'restaurant-outline',
  coffee: 'cafe-outline',
  drinks: 'wine-outline',
  desserts: 'ice-cream-outline',
  outdoors: 'leaf-outline',
  sports: 'basketball-outline',
  music: 'musical-notes-outline',
  film: 'film-outline',
  theatre: 'ticket-outline',
  art: 'color-palette-outline',
  books: 'book-outline',
  games: 'dice-outline',
  dancing: 'disc-outline',
  shopping: 'bag-handle-outline',
};

const INTERESTS = Object.keys(INTEREST_ICONS) as Interest[];

interface InterestsEditorProps {
  value: Interest[];
  onChange: (interests: Interest[]) => void;
}

export function InterestsEditor({ value, onChange }: InterestsEditorProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const toggleInterest = (interest: Interest) => {
    playHaptic('selection');
    onChange(toggleItem(value, interest));
  };
  return (
    <View style={styles.chips}>
      {INTERESTS.map((interest) => (
        <Chip
          key={interest}
          label={t(`interests.names.${interest}`)}
          icon={value.includes(interest) ? 'checkmark' : INTEREST_ICONS[interest]}
          selected={value.includes(interest)}
          onPress={() => toggleInterest(interest)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
