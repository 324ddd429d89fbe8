import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HostedOccasion } from '../../hooks/plans/useEventDraft';
import { createStyles } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { occasionAppearances } from './planAppearances';

const OCCASIONS: HostedOccasion[] = ['birthday', 'gamenight', 'party', 'other'];

interface OccasionPickerProps {
  value: HostedOccasion;
  onChange: (occasion: HostedOccasion) => void;
}

export function OccasionPicker({ value, onChange }: OccasionPickerProps) {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('event.occasion')} style={styles.grid}>
      {OCCASIONS.map((occasion) => {
        const { icon, tint } = occasionAppearances[occasion];
        const isSelected = occasion === value;
        const color = isSelected ? 'onTint' : 'text';
        return (
          <Card
            key={occasion}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`occasions.${occasion}`)}
            tint={isSelected ? tint : undefined}
            onPress={() => onChange(occasion)}
            style={styles.option}
          >
            <View style={styles.icons}>
              <Icon name={icon} color={color} />
              {isSelected && <Icon name="checkmark-circle" size={20} color={color} />}
            </View>
            <Text variant="label" weight="semibold" color={color}>
              {t(`occasions.${occasion}`)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.lg },
  option: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm, borderRadius: radii.md },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
}));
