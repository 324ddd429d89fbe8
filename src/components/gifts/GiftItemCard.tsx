import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { GiftItem } from '../../api/gifts';
import { getUrlHost } from '../../hooks/gifts/giftLinks';
import { createStyles, getPersonTint } from '../../theme';
import { formatMoney } from '../../utils/money';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { GiftActionsSheet, type GiftActions } from './GiftActionsSheet';

interface GiftItemCardProps extends GiftActions {
  item: GiftItem;
  status?: string;
  sheetCaption?: string;
  trailing?: ReactNode;
}

/** An idea or a wish. Pressing it opens its actions. */
export function GiftItemCard({
  item,
  status,
  sheetCaption,
  trailing,
  ...actions
}: GiftItemCardProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title, price, currency, url } = item;
  const details = [price && formatMoney(price, currency), url && getUrlHost(url)].filter(Boolean);
  return (
    <Card role="group" aria-label={title} style={styles.row}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={[styles.row, styles.fill]}>
        <IconTile icon="gift-outline" tint={getPersonTint(item.id)} size={48} />
        <View style={styles.fill}>
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          {details.length > 0 && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          )}
          {status ? (
            <Text variant="caption" weight="medium" color="success">
              {status}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {trailing}
      <GiftActionsSheet
        {...actions}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        caption={sheetCaption}
        url={url}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
