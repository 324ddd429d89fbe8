import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import {
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_LENGTH,
  MIN_OPTION_COUNT,
} from '../../api/polls';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { IconNote } from '../../components/places/IconNote';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { Toggle } from '../../components/Toggle';
import { useCreatePoll } from '../../hooks/polls/usePoll';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';

function isDuplicateOption(option: string, index: number, options: string[]): boolean {
  const keys = options.map((text) => text.trim().toLowerCase());
  return option.trim() !== '' && keys.indexOf(option.trim().toLowerCase()) < index;
}

/** Sets the option at `index`, and adds an empty field once every field is filled. */
function updateOption(options: string[], index: number, text: string): string[] {
  const updatedOptions = options.map((option, optionIndex) =>
    optionIndex === index ? text : option,
  );
  const needsField = !updatedOptions.includes('') && options.length < MAX_OPTION_COUNT;
  return needsField ? [...updatedOptions, ''] : updatedOptions;
}

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>) {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const createPoll = useCreatePoll(route.params.chatId);
  const [clientId] = useState(randomUUID);
  const [question, setQuestion] = useState('');
  const [options, setOptions] = useState(['', '']);
  const [allowsMultiple, setAllowsMultiple] = useState(false);
  const optionInputs = useRef<(TextInput | null)[]>([]);
  const filledOptions = options.filter((option) => option.trim() !== '');
  const allowLeaving = useDiscardConfirmation(question !== '' || filledOptions.length > 0);
  const isValid =
    question.trim() !== '' &&
    filledOptions.length >= MIN_OPTION_COUNT &&
    !options.some(isDuplicateOption);

  const closeScreen = () => {
    allowLeaving();
    navigation.goBack();
  };
  const submitPoll = () =>
    createPoll.mutate(
      { clientId, question, options: filledOptions, allowsMultiple },
      { onSuccess: closeScreen },
    );

  return (
    <Screen
      header={<StackHeader title={t('newPoll.title')} backIcon="close" />}
      footer={
        <Button
          label={t('newPoll.submit')}
          disabled={!isValid || !isOnline}
          loading={createPoll.isPending}
          onPress={submitPoll}
        />
      }
    >
      <TextField
        autoFocus
        label={t('newPoll.question')}
        placeholder={t('newPoll.questionPlaceholder')}
        maxLength={MAX_QUESTION_LENGTH}
        value={question}
        onChangeText={setQuestion}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => optionInputs.current[0]?.focus()}
      />
      <View style={styles.options}>
        <SectionLabel>{t('newPoll.options')}</SectionLabel>
        {options.map((option, index) => (
          <TextField
            key={index}
            ref={(input) => {
              optionInputs.current[index] = input;
            }}
            hideLabel
            label={t('newPoll.option', { number: index + 1 })}
            placeholder={t('newPoll.option', { number: index + 1 })}
            maxLength={MAX_OPTION_LENGTH}
            error={isDuplicateOption(option, index, options) ? t('newPoll.duplicate') : null}
            value={option}
            onChangeText={(text) => setOptions(updateOption(options, index, text))}
            returnKeyType={index < options.length - 1 ? 'next' : 'done'}
            submitBehavior={index < options.length - 1 ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={() => optionInputs.current[index + 1]?.focus()}
          />
        ))}
      </View>
      <ListRow
        title={t('newPoll.allowsMultiple')}
        trailing={
          <Toggle
            label={t('newPoll.allowsMultiple')}
            value={allowsMultiple}
            onChange={setAllowsMultiple}
          />
        }
        style={styles.toggleRow}
      />
      <IconNote icon="eye-outline">{t('newPoll.visibility')}</IconNote>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  options: { gap: spacing.sm },
  toggleRow: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
}));
