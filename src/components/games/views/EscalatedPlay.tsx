import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles } from '../../../theme';
import { Avatar, HostAvatar } from '../../Avatar';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { scrollViewProps } from '../../scrollViewProps';
import { SectionLabel } from '../../SectionLabel';
import { Text } from '../../Text';
import { GamePodium } from '../Results';
import { EntryBallot, EntryResults } from '../round/EntryBallot';
import { PromptHeading } from '../round/PromptHeading';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { TextAnswerForm } from '../round/TextAnswerForm';
import { Appear } from '../scoreboard/Appear';
import { StoryText, type StoryLines } from './StoryText';

interface EscalatedProps {
  view: GameViews['escalated'];
}

export function EscalatedPlay({ view }: EscalatedProps) {
  const { t } = useTranslation('games');
  const { game, me } = useGameSession();
  const [draft, setDraft] = useState('');
  const lines = view.stories.at(-1)?.lines ?? [];
  const hostText = lines.filter(({ authorId }) => authorId === null).at(-1)?.text ?? '';

  if (game.state === 'prompt') {
    const caption = t(view.chapter === 1 ? 'escalated.opening' : 'escalated.twist');
    return <RoundIntro caption={caption} text={hostText} />;
  }
  if (game.state === 'answering') {
    return (
      <RoundScreen
        scroll={false}
        controls={
          me?.isPending && (
            <TextAnswerForm
              label={t('escalated.line')}
              submitLabel={t('escalated.add')}
              maxLength={view.maxLength}
              value={draft}
              onChange={setDraft}
            />
          )
        }
      >
        <ChapterProgress view={view} />
        <StoryTranscript lines={lines} />
      </RoundScreen>
    );
  }
  return (
    <RoundScreen>
      <PromptHeading
        caption={game.state === 'voting' ? t('escalated.vote') : undefined}
        tint="rose"
        text={hostText}
      />
      {game.state === 'voting' ? (
        <EntryBallot entries={view.entries} />
      ) : (
        <EntryResults
          entries={view.entries}
          formatWinners={(names) => t('escalated.winner', { names })}
        />
      )}
    </RoundScreen>
  );
}

function ChapterProgress({ view }: EscalatedProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <Text variant="overline" color="textMuted" style={styles.fill}>
        {t('escalated.chapter', { chapter: view.chapter })}
      </Text>
      {Array.from({ length: view.chapterCount }, (_, index) => (
        <Icon
          key={index}
          name={index < view.chapter ? 'flame' : 'flame-outline'}
          size={14 + index * 3}
          color={index < view.chapter ? 'danger' : 'textMuted'}
        />
      ))}
    </View>
  );
}

/** Keeps the newest line in view as the story grows and as the keyboard opens. */
function StoryTranscript({ lines }: { lines: StoryLines }) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me, getLabel, getName, getPlayer } = useGameSession();
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollView.current?.scrollToEnd();
  const writer = game.players.find(({ isPending }) => isPending);
  return (
    <ScrollView
      ref={scrollView}
      {...scrollViewProps}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.story}
    >
      {lines.map(({ text, authorId }, index) =>
        authorId === null ? (
          <Card key={index} tint="rose" style={styles.line}>
            <HostAvatar size={28} />
            <Text variant="heading" color="onTint" style={styles.fill}>
              {text}
            </Text>
          </Card>
        ) : (
          <Appear key={index} style={[styles.line, styles.playerLine]}>
            <Avatar person={getPlayer(authorId)} size={28} />
            <View style={styles.fill}>
              <Text variant="caption" color="textMuted" align="left" numberOfLines={1}>
                {getLabel(authorId)}
              </Text>
              <Text>{text}</Text>
            </View>
          </Appear>
        ),
      )}
      {writer && writer !== me && (
        <Appear key={writer.id} style={[styles.line, styles.playerLine]}>
          <Avatar person={writer} size={28} />
          <Text role="status" color="textMuted" style={styles.fill}>
            {t('escalated.writing', { name: getName(writer.id) })}
          </Text>
        </Appear>
      )}
    </ScrollView>
  );
}

export function EscalatedResults({ view }: EscalatedProps) {
  const { t } = useTranslation('games');
  return (
    <>
      <GamePodium />
      <SectionLabel>{t('escalated.story')}</SectionLabel>
      {view.stories.map((story, index) => (
        <Card key={index}>
          <StoryText lines={story.lines} />
        </Card>
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  story: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  playerLine: { paddingHorizontal: 15 },
}));
