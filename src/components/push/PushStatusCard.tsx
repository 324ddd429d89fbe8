import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { usePushPermission } from '../../hooks/push/usePushPermission';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** Explains why this device gets no pushes, with the way to change that. Hidden if it does. */
export function PushStatusCard({ isAvailable }: { isAvailable: boolean }) {
  const { t } = useTranslation('push');
  const styles = useStyles();
  const { permission, requestPermission } = usePushPermission();
  const status = isAvailable ? permission : 'unavailable';
  if (status === undefined || status === 'granted') return null;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon="notifications-outline" tint="amber" size={44} />
        <View style={styles.texts}>
          <Text weight="semibold">{t(`status.${status}.title`)}</Text>
          <Text variant="secondary" color="textMuted">
            {t(`status.${status}.message`)}
          </Text>
        </View>
      </View>
      {status === 'askable' && (
        <Button label={t('prompt.accept')} onPress={() => requestPermission()} />
      )}
      {status === 'blocked' && (
        <Button label={t('openSettings')} onPress={() => void Linking.openSettings()} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginTop: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
}));
