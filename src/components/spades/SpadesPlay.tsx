import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useGameSession } from '../../hooks/games/useGameSession';
import { playHaptic } from '../../services/haptics';
import { createStyles } from '../../theme';
import { Button } from '../Button';
import { GameHeader } from '../games/GameHeader';
import { RoundNotice } from '../games/round/RoundNotice';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { scrollViewProps } from '../scrollViewProps';
import { Sheet } from '../Sheet';
import { BidPanel } from './BidPanel';
import { BidTotal } from './BidTotal';
import { formatCardName } from './cards';
import { Hand } from './Hand';
import { HandSummary } from './HandSummary';
import { LastTrickSheet } from './LastTrickSheet';
import { ScoreSheet } from './ScoreSheet';
import type { SpadesView } from './table';
import { TableSeat } from './TableSeat';
import { TeamScores } from './TeamScores';
import { Trick } from './Trick';
import { TurnStatus } from './TurnStatus';

const MIN_REGULAR_HEIGHT = 740;
const MIN_REGULAR_WIDTH = 360;
const CARD_WIDTHS = { regular: { hand: 62, trick: 64 }, compact: { hand: 50, trick: 46 } };

export function SpadesPlay({ view }: { view: SpadesView }) {
  return view.stage === 'hand_scored' ? <HandSummary view={view} /> : <SpadesTable view={view} />;
}

function SpadesTable({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const { game, canAct, submitAction } = useGameSession();
  const [openSheet, setOpenSheet] = useState<'scores' | 'lastTrick' | null>(null);
  // A selection lasts for one step, so that a turn that timed out leaves no card selected.
  const [selection, setSelection] = useState<{ card: string; step: number } | null>(null);
  const isSmallWindow = height < MIN_REGULAR_HEIGHT || width < MIN_REGULAR_WIDTH;
  // Large text takes its room from the spacing, not from the cards.
  const isCompact = isSmallWindow || height / fontScale < MIN_REGULAR_HEIGHT;
  const cardWidths = CARD_WIDTHS[isSmallWindow ? 'compact' : 'regular'];
  const playableCards = canAct ? view.legalCards : [];
  const selectedCard = canAct && selection?.step === game.step ? selection.card : null;
  const isBidding = view.stage === 'bidding';
  const isMyTurn = view.mySeat !== null && view.turnSeat === view.mySeat;

  useEffect(() => {
    if (isMyTurn) playHaptic('light');
  }, [isMyTurn]);

  // Overlapping cards are narrow, so the first tap only selects.
  const pressCard = (card: string) => {
    if (card === selectedCard) submitAction({ optionIndex: view.hand.indexOf(card) });
    else playHaptic('selection');
    setSelection({ card, step: game.step });
  };

  const renderTurnControl = () => {
    if (isBidding && isMyTurn) return <BidPanel suggestedBid={view.suggestedBid ?? 1} />;
    if (!selectedCard) return <TurnStatus view={view} />;
    return (
      <Button
        label={t('status.play', { card: formatCardName(selectedCard) })}
        icon="arrow-up"
        size="small"
        onPress={() => pressCard(selectedCard)}
        style={styles.playButton}
      />
    );
  };

  return (
    <Screen
      header={
        <GameHeader
          subtitle={t('subtitle', { hand: game.round, target: view.targetScore })}
          actions={
            <IconButton
              icon="list-outline"
              label={t('sheet.title')}
              onPress={() => setOpenSheet('scores')}
            />
          }
        />
      }
      scroll={false}
    >
      {/* Only the table scrolls, so that large text never moves the hand out of view. */}
      <ScrollView
        {...scrollViewProps}
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        <TeamScores view={view} isCompact={isCompact} />
        <View style={[styles.felt, isCompact && styles.compactFelt]}>
          <TableSeat view={view} position="top" isInline={isCompact} />
          <View style={styles.middle}>
            <TableSeat view={view} position="left" />
            {isBidding ? (
              <BidTotal view={view} />
            ) : (
              <Trick view={view} cardWidth={cardWidths.trick} />
            )}
            <TableSeat view={view} position="right" />
          </View>
          <TableSeat view={view} position="bottom" isInline />
          {renderTurnControl()}
          {view.lastTrick && (
            <View style={styles.lastTrickButton}>
              <IconButton
                icon="albums-outline"
                color="white"
                label={t('lastTrick.title')}
                onPress={() => setOpenSheet('lastTrick')}
              />
            </View>
          )}
        </View>
        <RoundNotice />
      </ScrollView>
      {view.mySeat !== null && (
        <Hand
          cards={view.hand}
          playableCards={playableCards}
          selectedCard={selectedCard}
          cardWidth={cardWidths.hand}
          onPressCard={pressCard}
        />
      )}
      <LastTrickSheet
        view={view}
        visible={openSheet === 'lastTrick'}
        onClose={() => setOpenSheet(null)}
      />
      <Sheet
        visible={openSheet === 'scores'}
        onClose={() => setOpenSheet(null)}
        title={t('sheet.title')}
      >
        <ScoreSheet view={view} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  compactContent: { gap: 6, padding: spacing.sm, paddingBottom: spacing.xs },
  felt: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.xxl,
    backgroundColor: colors.felt,
  },
  compactFelt: { gap: spacing.xs, padding: spacing.sm, paddingHorizontal: spacing.xs },
  middle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  playButton: { alignSelf: 'center' },
  lastTrickButton: { position: 'absolute', top: spacing.xs, end: spacing.xs },
}));
