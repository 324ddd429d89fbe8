import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/messages';
import { useRewrittenFrom } from '../../hooks/rooms/useRewrittenFrom';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Goes under the user's own Co-Parenting message, and offers the draft that it replaced. */
export function RewriteNotice({ message }: { message: Message }) {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const rewrittenFrom = useRewrittenFrom(message);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!rewrittenFrom) return null;
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.notice}>
        <Icon name="eye-off-outline" size={13} color="textMuted" />
        <Text variant="micro" color="textMuted" style={styles.text}>
          {t('heatCheck.reworded')}
        </Text>
      </Touchable>
      <Sheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        caption={t('heatCheck.originalCaption')}
        title={t('heatCheck.originalTitle')}
      >
        <Text variant="message" selectable>
          {rewrittenFrom}
        </Text>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  notice: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
  },
  text: { flexShrink: 1 },
}));
