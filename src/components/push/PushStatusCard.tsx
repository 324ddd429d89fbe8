import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { usePushPermission } from '../../hooks/push/usePushPermission';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { IconTile } from '../IconTile';

/** Explains why this device gets no pushes, with the way to change that. Hidden if it does. */
export function PushStatusCard({ isAvailable }: { isAvailable: boolean }) {
  const { t } = useTranslation('push');
  const styles = useStyles();
  const { permission, requestPermission } = usePushPermission();
  const status = isAvailable ? permission : 'unavailable';
  if (status === undefined || status === 'granted') return null;

  return (
    <Card style={styles.card}>
      <CardHeading
        leading={<IconTile icon="notifications-outline" tint="amber" size={44} />}
        title={t(`status.${status}.title`)}
        subtitle={t(`status.${status}.message`)}
      />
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
}));
