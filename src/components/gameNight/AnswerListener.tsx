import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchSpokenAnswer } from '../../host-mode/spokenAnswer';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { useSpokenAnswer } from '../../hooks/gameNight/useSpokenAnswer';
import { createStyles } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { TextField } from '../TextField';

/** Opens the microphone while it is mounted. Without a microphone it takes a typed answer. */
export function AnswerListener({ options }: { options: string[] }) {
  const { t } = useTranslation('gameNight');
  const { access, utterance } = useSpokenAnswer(options);
  if (access !== 'granted') return <TypedAnswer options={options} hint={t(`trivia.${access}`)} />;

  const getStatusText = () => {
    if (!utterance) return t('trivia.listening');
    const { transcript, isUnmatched } = utterance;
    return t(isUnmatched ? 'trivia.unmatched' : 'trivia.hearing', { transcript });
  };
  return <MicrophoneStatus isListening text={getStatusText()} />;
}

export function MicrophoneStatus({ isListening, text }: { isListening?: boolean; text: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.status, isListening && styles.listening]}>
      <Icon
        name={isListening ? 'mic' : 'mic-outline'}
        color={isListening ? 'onInverse' : 'textMuted'}
      />
      <Text
        variant="label"
        color={isListening ? 'onInverse' : 'textMuted'}
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

function TypedAnswer({ options, hint }: { options: string[]; hint: string }) {
  const { t } = useTranslation('gameNight');
  const dispatch = useHostDispatch();
  const [text, setText] = useState('');
  const [isUnmatched, setIsUnmatched] = useState(false);

  const submitAnswer = () => {
    const optionIndex = matchSpokenAnswer(text, options);
    if (optionIndex === null) setIsUnmatched(true);
    else dispatch({ type: 'chooseOption', optionIndex });
  };

  return (
    <TextField
      label={t('trivia.typedAnswer')}
      hideLabel
      placeholder={t('trivia.typedAnswer')}
      hint={hint}
      error={isUnmatched ? t('trivia.typedUnmatched') : null}
      icon="mic-off-outline"
      returnKeyType="send"
      value={text}
      onChangeText={(value) => {
        setText(value);
        setIsUnmatched(false);
      }}
      onSubmitEditing={submitAnswer}
      trailing={
        <IconButton
          icon="arrow-up"
          label={t('trivia.submitTyped')}
          disabled={text.trim() === ''}
          onPress={submitAnswer}
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  status: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.xxl,
    backgroundColor: colors.inset,
  },
  listening: { backgroundColor: colors.inverse },
  text: { flexShrink: 1 },
}));
