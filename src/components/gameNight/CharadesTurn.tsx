import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countGuessedWords } from '../../host-mode/charades';
import { getPrompt, getTurnPlayer } from '../../host-mode/turns';
import type { CharadesGame } from '../../host-mode/types';
import { useHostDispatch } from '../../hooks/gameNight/useHostMode';
import { createStyles } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { AnswerTile } from './AnswerTile';
import { Stage } from './Stage';

export function CharadesTurn({ game }: { game: CharadesGame }) {
  const { t } = useTranslation('gameNight');
  const styles = useStyles();
  const count = countGuessedWords(game);

  if (game.phase === 'acting') {
    return (
      <Stage tint="amber" caption={t('acting.word')} title={getPrompt(game).text}>
        <Badge label={t('acting.guessed', { count })} tone="inverse" style={styles.count} />
      </Stage>
    );
  }
  return (
    <Stage
      tint="sage"
      caption={t('acting.turnOf', { name: getTurnPlayer(game).name })}
      title={t('acting.total', { count })}
    >
      <View role="list" style={styles.words}>
        {game.playedWords.map(({ text, isCorrect }, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`${text}, ${t(isCorrect ? 'acting.correct' : 'acting.skipped')}`}
            style={styles.word}
          >
            <Icon name={isCorrect ? 'checkmark-circle' : 'close'} size={20} color="onTint" />
            <Text color="onTint" style={[styles.wordText, !isCorrect && styles.skipped]}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Stage>
  );
}

/** Large enough to hit without looking, in the middle of acting. */
export function CharadesControls() {
  const { t } = useTranslation(['gameNight', 'common']);
  const styles = useStyles();
  const dispatch = useHostDispatch();
  return (
    <View style={styles.controls}>
      <AnswerTile
        text={t('common:actions.skip')}
        tint="coral"
        onPress={() => dispatch({ type: 'markWord', isCorrect: false })}
      />
      <AnswerTile
        text={t('acting.correct')}
        tint="sage"
        onPress={() => dispatch({ type: 'markWord', isCorrect: true })}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  count: { alignSelf: 'center', marginTop: spacing.sm },
  words: { alignSelf: 'center', maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
  word: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wordText: { flexShrink: 1 },
  skipped: { textDecorationLine: 'line-through' },
  controls: { flexDirection: 'row', gap: 10 },
}));
