import { useTranslation } from 'react-i18next';

import { useGameSession } from '../../../hooks/games/useGameSession';
import { playHaptic } from '../../../services/haptics';
import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

/** More candidates than this take several rows, so a guess collapses them to the selected one. */
const MAX_SINGLE_ROW_COUNT = 3;

interface AuthorPickerProps {
  quote: string;
  candidateIds: string[];
  selectedId: string | null;
  onChange: (selectedId: string | null) => void;
}

/** The possible authors of one quote. Pressing the selected one clears the guess. */
export function AuthorPicker({ quote, candidateIds, selectedId, onChange }: AuthorPickerProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { canAct, getName, getPlayer } = useGameSession();
  const isCollapsed = selectedId !== null && candidateIds.length > MAX_SINGLE_ROW_COUNT;

  return (isCollapsed ? [selectedId] : candidateIds).map((candidateId) => {
    const isSelected = candidateId === selectedId;
    const name = getName(candidateId);
    return (
      <Touchable
        key={candidateId}
        role="radio"
        aria-label={t('whoSaid.guessOption', { name, quote })}
        aria-checked={isSelected}
        disabled={!canAct}
        onPress={() => {
          playHaptic('selection');
          onChange(isSelected ? null : candidateId);
        }}
        style={[styles.candidate, isSelected && styles.selected]}
      >
        <Avatar person={getPlayer(candidateId)} size={32} />
        <Text
          variant="label"
          color={isSelected ? 'onInverse' : 'text'}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Text>
        {isCollapsed && canAct && <Icon name="close" size={16} color="onInverse" />}
      </Touchable>
    );
  });
}

const useStyles = createStyles(({ colors, layout, radii, spacing }) => ({
  candidate: {
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 6,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.inverse, opacity: 1 },
  name: { flexShrink: 1 },
}));
