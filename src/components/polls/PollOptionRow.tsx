import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll, PollOption } from '../../api/polls';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles, type IconName } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function getOptionLabel({ text, startsAt }: PollOption): string {
  return text === '' && startsAt ? formatDateTime(startsAt) : text;
}

function getOptionIcon(poll: Poll, isWinner: boolean, isSelected: boolean): IconName {
  if (poll.isClosed) return isWinner ? 'trophy' : 'remove-outline';
  if (poll.allowsMultiple) return isSelected ? 'checkbox' : 'square-outline';
  return isSelected ? 'checkmark-circle' : 'ellipse-outline';
}

interface PollOptionRowProps {
  poll: Poll;
  option: PollOption;
  /** The number of members who voted for any option. */
  voterCount: number;
  isSelected: boolean;
  onToggle: () => void;
}

export function PollOptionRow(props: PollOptionRowProps) {
  const { poll, option, voterCount, isSelected, onToggle } = props;
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const getName = useMemberName(poll.chatId);
  const voteCount = option.voterIds.length;
  const isWinner = poll.winningOptionIds.includes(option.id);
  const isHighlighted = poll.isClosed ? isWinner : isSelected;
  const voterNames = option.voterIds.map(getName).join(', ');
  const accessibleLabel = [
    getOptionLabel(option),
    isWinner && t('poll.winner'),
    t('poll.votes', { count: voteCount }),
    voterNames,
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <Icon
        name={getOptionIcon(poll, isWinner, isSelected)}
        size={22}
        color={isHighlighted ? 'accentText' : 'textMuted'}
      />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.label}>
            {getOptionLabel(option)}
          </Text>
          <Text variant="label">{voteCount}</Text>
        </View>
        <View aria-hidden>
          <ProgressBar label={getOptionLabel(option)} progress={voteCount / (voterCount || 1)} />
        </View>
        {voteCount > 0 && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {voterNames}
          </Text>
        )}
      </View>
    </>
  );
  const style = [styles.option, isHighlighted && styles.highlighted];

  if (poll.isClosed || !isOnline) {
    return (
      <View accessible role="group" aria-label={accessibleLabel} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={poll.allowsMultiple ? 'checkbox' : 'radio'}
      aria-label={accessibleLabel}
      aria-checked={isSelected}
      onPress={onToggle}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  option: {
    flexDirection: 'row',
    gap: 10,
    padding: 10,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.border,
    backgroundColor: colors.canvas,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  details: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1, minWidth: 0 },
}));
