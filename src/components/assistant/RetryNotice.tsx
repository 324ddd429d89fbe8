import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';

const MIN_REASON_WIDTH = 150;

interface RetryNoticeProps {
  reason: string;
  /** Without it, the notice has no button. */
  onRetry?: () => void;
  isRetrying?: boolean;
}

/** Shown in the thread instead of a reply, an image or a card that failed. */
export function RetryNotice({ reason, onRetry, isRetrying }: RetryNoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.notice}>
      <View style={[styles.reason, { flexBasis: MIN_REASON_WIDTH * fontScale }]}>
        <Icon name="alert-circle-outline" size={20} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.text}>
          {reason}
        </Text>
      </View>
      {onRetry && (
        <Button
          label={t('actions.retry')}
          variant="inverse"
          size="small"
          loading={isRetrying}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  reason: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 2,
  },
  text: { flex: 1 },
}));
