import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CatchUp } from '../../api/assistant';
import { createStyles } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';

const SECTIONS = [
  { key: 'requests', tone: 'soft', icon: 'hand-left-outline', color: 'accentText' },
  { key: 'decisions', tone: 'panel', icon: 'checkmark-circle-outline', color: 'success' },
] as const;

interface CatchUpSummaryProps {
  catchUp: CatchUp;
  onShowMessage: (messageId: string) => void;
}

export function CatchUpSummary({ catchUp, onShowMessage }: CatchUpSummaryProps) {
  const { t } = useTranslation('assistant');
  const styles = useStyles();
  const filledSections = SECTIONS.filter(({ key }) => catchUp[key].length > 0);
  return (
    <>
      <Text variant="message">{catchUp.summary}</Text>
      {filledSections.map(({ key, tone, icon, color }) => (
        <View key={key} style={styles.section}>
          <SectionLabel>{t(`catchUp.${key}`)}</SectionLabel>
          {catchUp[key].map(({ text, messageId }, index) => (
            <Card
              key={index}
              tone={tone}
              aria-label={text}
              onPress={() => onShowMessage(messageId)}
              style={styles.item}
            >
              <Icon name={icon} size={20} color={color} />
              <Text variant="secondary" style={styles.itemText}>
                {text}
              </Text>
              <Icon name="chevron-forward" size={16} color="textMuted" />
            </Card>
          ))}
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {t('catchUp.footnote', { count: catchUp.messageCount })}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm, marginVertical: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.md },
  itemText: { flex: 1 },
}));
