import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

export function HostModeToggle({ value, onToggle }: { value: boolean; onToggle: () => void }) {
  const { t } = useTranslation('gameNight');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Icon name="mic-outline" />
      <View style={styles.texts}>
        <Text weight="semibold">{t('hostMode')}</Text>
        <Text variant="caption" color="textMuted">
          {t('hostModeHint')}
        </Text>
      </View>
      <Toggle label={t('hostMode')} value={value} onChange={onToggle} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
