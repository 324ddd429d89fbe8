import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameType } from '../../api/games';
import { useCreateGame } from '../../hooks/games/useGameMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Stepper } from '../Stepper';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatTopic, GAME_CATALOG, getGameName } from './catalog';
import { TopicSheet } from './TopicSheet';

const MAX_ROUNDS = 20;
const TIMER_SECONDS = [30, 60, 90] as const;

interface GameSettingsFormProps {
  chatId: string;
  type: GameType;
  /** Undefined until the chat has loaded. */
  memberCount: number | undefined;
  /** True while another game is running in the chat. */
  isBlocked: boolean;
  onCreated: (gameId: string) => void;
}

export function GameSettingsForm({
  chatId,
  type,
  memberCount,
  isBlocked,
  onCreated,
}: GameSettingsFormProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const createGame = useCreateGame(chatId);
  const [chosenRounds, setChosenRounds] = useState<number | null>(null);
  const [timerIndex, setTimerIndex] = useState(0);
  const [topic, setTopic] = useState<string | null>(null);
  const [isTopicSheetVisible, setIsTopicSheetVisible] = useState(false);
  const { defaultRounds, minPlayers } = GAME_CATALOG[type];
  const rounds = chosenRounds ?? defaultRounds ?? 1;
  const timerSeconds = TIMER_SECONDS[timerIndex];
  const hasTopic = type === 'trivia';
  const lacksMembers = memberCount !== undefined && memberCount < minPlayers;
  const gameName = getGameName(type);

  const submitSettings = () =>
    createGame.mutate(
      { type, rounds, timerSeconds, topic: hasTopic ? topic : null },
      { onSuccess: (game) => onCreated(game.id) },
    );

  return (
    <>
      {hasTopic ? (
        <Touchable
          aria-label={t('picker.topicButton', { topic: formatTopic(topic) })}
          onPress={() => setIsTopicSheetVisible(true)}
          style={styles.topic}
        >
          <Text color="textMuted">{t('picker.topic')}</Text>
          <Text numberOfLines={1} style={styles.fill}>
            {formatTopic(topic)}
          </Text>
          <Icon name="chevron-down" size={18} color="textMuted" />
        </Touchable>
      ) : (
        <Text variant="secondary" color="textMuted" align="center" aria-live="polite">
          {lacksMembers
            ? t('picker.needsMembers', { game: gameName, count: minPlayers })
            : t(`catalog.${type}.tagline`)}
        </Text>
      )}
      <View style={styles.steppers}>
        {defaultRounds !== null && (
          <Stepper
            label={t('picker.rounds')}
            value={rounds}
            valueText={t('rounds', { count: rounds })}
            min={1}
            max={MAX_ROUNDS}
            onChange={setChosenRounds}
            style={styles.rounds}
          />
        )}
        <Stepper
          label={t('picker.timer')}
          value={timerIndex}
          valueText={t(defaultRounds === null ? 'picker.secondsPerTurn' : 'seconds', {
            count: timerSeconds,
          })}
          min={0}
          max={TIMER_SECONDS.length - 1}
          onChange={setTimerIndex}
          style={styles.timer}
        />
      </View>
      <Button
        label={t('picker.start', { game: gameName })}
        loading={createGame.isPending}
        disabled={!isOnline || lacksMembers || isBlocked}
        onPress={submitSettings}
      />
      <TopicSheet
        visible={isTopicSheetVisible}
        topic={topic}
        onChange={setTopic}
        onClose={() => setIsTopicSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  fill: { flex: 1 },
  topic: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  steppers: { flexDirection: 'row', gap: spacing.sm },
  rounds: { flexGrow: 1, flexShrink: 1 },
  timer: { flexGrow: 1, maxWidth: '100%' },
}));
