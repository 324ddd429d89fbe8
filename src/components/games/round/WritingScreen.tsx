import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { scrollViewProps } from '../../scrollViewProps';
import { RoundScreen } from './RoundScreen';
import { TextAnswerForm, type TextAnswerFormProps } from './TextAnswerForm';

/** A step with a typed answer. `children` shrinks to the space above the keyboard. */
export function WritingScreen({ children, ...formProps }: PropsWithChildren<TextAnswerFormProps>) {
  const styles = useStyles();
  const { me } = useGameSession();
  return (
    <RoundScreen scroll={false} controls={me?.isPending && <TextAnswerForm {...formProps} />}>
      <ScrollView {...scrollViewProps} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </RoundScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ content: { flexGrow: 1, gap: spacing.md } }));
