import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrentUser } from '../../api/account';
import { createStyles } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export type HomeLocation = Pick<CurrentUser, 'homeCity' | 'lat' | 'lng'>;

interface CityEditorProps {
  value: HomeLocation;
  onChange: (location: HomeLocation) => void;
}

export function CityEditor({ value, onChange }: CityEditorProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.editor}>
      {value.homeCity !== null && (
        <Card tone="soft" style={styles.city}>
          <View style={styles.cityTexts}>
            <Text variant="heading">{value.homeCity}</Text>
            <Text variant="caption" color="textMuted">
              {t('city.current')}
            </Text>
          </View>
          <IconButton
            icon="close"
            iconSize={20}
            label={t('city.forget')}
            onPress={() => onChange({ homeCity: null, lat: null, lng: null })}
          />
        </Card>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  editor: { gap: spacing.md },
  city: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing.xs },
  cityTexts: { flex: 1 },
}));
