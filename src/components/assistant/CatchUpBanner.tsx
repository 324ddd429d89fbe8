import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { MIN_CATCH_UP_MESSAGE_COUNT } from '../../api/assistant';
import { useCatchUp } from '../../hooks/assistant/useCatchUp';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { ActionBanner } from './ActionBanner';
import { CatchUpSummary } from './CatchUpSummary';

interface CatchUpBannerProps {
  chatId: string;
  /** The read position when the thread was opened. */
  afterSequenceNumber: number;
  /** The number of messages that were unread when the thread was opened. */
  unreadCount: number;
  onShowMessage: (messageId: string) => void;
}

export function CatchUpBanner(props: CatchUpBannerProps) {
  const { chatId, afterSequenceNumber, unreadCount, onShowMessage } = props;
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const catchUp = useCatchUp(chatId, afterSequenceNumber);
  const [isDismissed, setIsDismissed] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isDismissed || unreadCount < MIN_CATCH_UP_MESSAGE_COUNT) return null;

  const openSummary = () => {
    setIsSheetOpen(true);
    // Reopening shows the same summary and costs no second reply.
    if (catchUp.isIdle || catchUp.isError) catchUp.mutate();
  };
  const showMessage = (messageId: string) => {
    setIsSheetOpen(false);
    onShowMessage(messageId);
  };

  return (
    <ActionBanner icon="sparkles" text={t('catchUp.unreadCount', { count: unreadCount })}>
      <Button label={t('catchUp.action')} size="small" onPress={openSummary} />
      <IconButton
        icon="close"
        iconSize={18}
        color="textMuted"
        label={t('catchUp.dismiss')}
        onPress={() => setIsDismissed(true)}
        style={styles.dismissButton}
      />
      <Sheet
        visible={isSheetOpen && !hasErrorCode(catchUp.error, 'quota_exceeded')}
        onClose={() => setIsSheetOpen(false)}
        caption={t('catchUp.caption')}
        title={t('catchUp.title')}
      >
        {catchUp.isPending && (
          <View role="progressbar" aria-label={t('catchUp.loading')} style={styles.placeholder}>
            <Text variant="secondary" color="textMuted">
              {t('catchUp.loading')}
            </Text>
            <Skeleton />
            <Skeleton width="90%" />
            <Skeleton width="55%" />
          </View>
        )}
        {catchUp.isError && <ErrorState error={catchUp.error} onRetry={openSummary} />}
        {catchUp.data && <CatchUpSummary catchUp={catchUp.data} onShowMessage={showMessage} />}
      </Sheet>
    </ActionBanner>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  dismissButton: { marginHorizontal: -spacing.sm },
  placeholder: { gap: spacing.md, paddingBottom: spacing.xxl },
}));
