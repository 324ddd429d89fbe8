import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { formatTopic, PACK_TOPICS } from './catalog';

const MAX_TOPIC_LENGTH = 60;

interface TopicSheetProps {
  visible: boolean;
  /** Null is a mix of every pack. */
  topic: string | null;
  onChange: (topic: string | null) => void;
  onClose: () => void;
}

export function TopicSheet({ visible, topic, onChange, onClose }: TopicSheetProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const [text, setText] = useState('');
  const customTopic = text.trim();
  const selectTopic = (selectedTopic: string | null) => {
    onChange(selectedTopic);
    onClose();
  };
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      caption={t('picker.topic')}
      title={t('picker.topicTitle')}
      footer={
        customTopic ? (
          <Button label={t('picker.useTopic')} onPress={() => selectTopic(customTopic)} />
        ) : null
      }
    >
      <TextField
        label={t('picker.customTopic')}
        placeholder={t('picker.customTopicPlaceholder')}
        hint={t('picker.customTopicHint')}
        icon="sparkles-outline"
        maxLength={MAX_TOPIC_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => customTopic && selectTopic(customTopic)}
      />
      <SectionLabel>{t('picker.readyMade')}</SectionLabel>
      <View role="radiogroup" aria-label={t('picker.readyMade')} style={styles.topics}>
        {[null, ...PACK_TOPICS].map((packTopic) => (
          <Chip
            key={packTopic}
            role="radio"
            label={formatTopic(packTopic)}
            selected={packTopic === topic}
            onPress={() => selectTopic(packTopic)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
