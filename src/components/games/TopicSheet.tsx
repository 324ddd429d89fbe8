import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';
import { TopicChips } from './TopicChips';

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
      <TopicChips label={t('picker.readyMade')} topic={topic} onSelect={selectTopic} />
    </Sheet>
  );
}
