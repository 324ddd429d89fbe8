import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGameSession } from '../../hooks/games/useGameSession';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getSeatTeam, TEAM_INDEXES, type SpadesView } from './table';

const AVATAR_SIZE = 36;

/** The two teams. A player takes a free seat, or swaps with its occupant. */
export function SpadesLobby({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  return (
    <>
      <View style={styles.teams}>
        {TEAM_INDEXES.map((teamIndex) => (
          <Card key={teamIndex} style={styles.team}>
            <SectionLabel>{t('seats.team', { number: teamIndex + 1 })}</SectionLabel>
            {[...view.seats.keys()]
              .filter((seatIndex) => getSeatTeam(seatIndex) === teamIndex)
              .map((seatIndex) => (
                <LobbySeat key={seatIndex} view={view} seatIndex={seatIndex} />
              ))}
          </Card>
        ))}
      </View>
      {view.mySeat !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {t('seats.hint')}
        </Text>
      )}
    </>
  );
}

function LobbySeat({ view, seatIndex }: { view: SpadesView; seatIndex: number }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { isLive, getLabel, getPlayer, submitAction } = useGameSession();
  const playerId = view.seats[seatIndex]?.playerId;
  const name = playerId ? getLabel(playerId) : t('seats.open');
  const canTake = isLive && view.mySeat !== null && view.mySeat !== seatIndex;
  const actionLabel = playerId
    ? t('seats.swap', { name })
    : t('seats.take', { number: getSeatTeam(seatIndex) + 1 });
  return (
    <Touchable
      aria-label={canTake ? actionLabel : name}
      disabled={!canTake}
      onPress={() => submitAction({ optionIndex: seatIndex })}
      style={[styles.seat, !canTake && styles.readOnly]}
    >
      {playerId ? (
        <Avatar person={getPlayer(playerId)} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.openSeat}>
          <Icon name="add" size={18} color="textMuted" />
        </View>
      )}
      <Text
        variant="label"
        color={playerId ? 'text' : 'textMuted'}
        align="left"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  teams: { flexDirection: 'row', gap: 10 },
  team: { flex: 1, gap: spacing.xs, padding: spacing.md },
  seat: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  readOnly: { opacity: 1 },
  name: { flex: 1 },
  openSeat: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
    borderRadius: radii.pill,
  },
}));
