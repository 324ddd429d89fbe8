import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Chip } from '../Chip';
import { SectionLabel } from '../SectionLabel';
import { formatTopic, PACK_TOPICS } from './catalog';

interface TopicChipsProps {
  label: string;
  /** Null is a mix of every pack. */
  topic: string | null;
  onSelect: (topic: string | null) => void;
}

/** The Trivia topics that have a pack. */
export function TopicChips({ label, topic, onSelect }: TopicChipsProps) {
  const styles = useStyles();
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.topics}>
        {[null, ...PACK_TOPICS].map((packTopic) => (
          <Chip
            key={packTopic}
            role="radio"
            label={formatTopic(packTopic)}
            selected={packTopic === topic}
            onPress={() => onSelect(packTopic)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
