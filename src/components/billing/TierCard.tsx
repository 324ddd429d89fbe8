import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { createStyles } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

const TIER_TINTS = { free: undefined, plus: 'amber', pro: 'lilac' } as const;

interface TierCardProps {
  limits: Schemas['TierLimits'];
  price?: string;
  isCurrent?: boolean;
  isSelected?: boolean;
  /** Makes the card a radio button. */
  onSelect?: () => void;
}

export function TierCard({
  limits,
  price,
  isCurrent,
  isSelected = false,
  onSelect,
}: TierCardProps) {
  const { t } = useTranslation(['billing', 'common']);
  const styles = useStyles();
  const tint = TIER_TINTS[limits.tier];
  const color = tint ? 'onTint' : 'text';
  const benefits = [
    {
      icon: 'sparkles-outline',
      text:
        limits.aiReplies === null
          ? t('benefits.unlimitedReplies')
          : t('benefits.replies', { count: limits.aiReplies }),
    },
    { icon: 'image-outline', text: t('benefits.images', { count: limits.images }) },
    { icon: 'bulb-outline', text: t('benefits.ideas', { count: limits.weeklyIdeas }) },
  ] as const;
  return (
    <Card
      tint={tint}
      role={onSelect && 'radio'}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <Text variant="title" color={color} style={styles.name}>
          {t(`common:tiers.${limits.tier}`)}
        </Text>
        {price ? (
          <Text variant="label" color={color}>
            {t('price', { price })}
          </Text>
        ) : null}
        {isCurrent && <Badge tone="inverse" label={t('current')} />}
        {onSelect && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={color}
          />
        )}
      </View>
      {benefits.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} size={17} color={color} />
          <Text variant="secondary" color={color} style={styles.benefitText}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: 6, borderWidth: 2, borderRadius: radii.lg },
  selectedCard: { borderColor: colors.text },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  benefitText: { flex: 1 },
}));
