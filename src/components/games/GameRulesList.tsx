import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameType } from '../../api/games';
import { createStyles, type ColorName } from '../../theme';
import { Text } from '../Text';

const RULE_KEYS = ['rule1', 'rule2', 'rule3'] as const;

export function GameRulesList({ type, color = 'text' }: { type: GameType; color?: ColorName }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <View role="list" aria-label={t('lobby.howToPlay')} style={styles.list}>
      {RULE_KEYS.map((ruleKey, index) => (
        <View key={ruleKey} role="listitem" style={styles.rule}>
          <Text variant="secondary" weight="bold" color={color} style={styles.number}>
            {index + 1}
          </Text>
          <Text variant="secondary" color={color} style={styles.text}>
            {t(`catalog.${type}.${ruleKey}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  rule: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: 14 },
  text: { flex: 1 },
}));
