import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Poll } from '../../api/polls';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useBallot, useClosePoll, usePollQuery } from '../../hooks/polls/usePoll';
import { useChatQuery } from '../../hooks/thread/useChatQuery';
import { useMemberName } from '../../hooks/thread/useMemberName';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { playHaptic } from '../../services/haptics';
import { requestConfirmation } from '../../stores/confirmationStore';
import { createStyles } from '../../theme';
import { formatNames } from '../../utils/formatNames';
import { SuggestionCard } from '../actionCards/SuggestionCard';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { Button } from '../Button';
import { Text } from '../Text';
import { getOptionLabel, PollOptionRow } from './PollOptionRow';

interface PollProps {
  poll: Poll;
}

export function PollCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation('actions');
  const query = usePollQuery(chatId, cardId);
  if (query.data) return <LoadedPoll poll={query.data} />;
  return <CardPlaceholder query={query} height={260} errorText={t('poll.unavailable')} />;
}

function getPollState({ isClosed, winningOptionIds, allowsMultiple }: Poll) {
  if (isClosed) return winningOptionIds.length > 1 ? 'tie' : 'closed';
  return allowsMultiple ? 'multiple' : 'single';
}

function LoadedPoll({ poll }: PollProps) {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const userId = useCurrentUserId();
  const getName = useMemberName(poll.chatId);
  const { data: chat } = useChatQuery(poll.chatId);
  const { selectedIds, toggleOption } = useBallot(poll, userId);
  const voterIds = new Set(poll.options.flatMap((option) => option.voterIds));
  const nonVoterNames = (chat?.members ?? [])
    .filter(({ id }) => !voterIds.has(id))
    .map(({ displayName }) => displayName);
  const turnoutKey = poll.isClosed ? 'poll.didNotVote' : 'poll.waitingFor';
  const canClose = !poll.isClosed && [poll.creatorId, chat?.ownerId].includes(userId);

  return (
    <SuggestionCard
      icon="stats-chart-outline"
      tint="sky"
      title={poll.question}
      subtitle={t('poll.subtitle', {
        name: getName(poll.creatorId),
        state: t(`poll.state.${getPollState(poll)}`),
      })}
    >
      <View style={styles.options}>
        {poll.options.map((option) => (
          <PollOptionRow
            key={option.id}
            poll={poll}
            option={option}
            voterCount={voterIds.size}
            isSelected={selectedIds.includes(option.id)}
            onToggle={() => {
              playHaptic('selection');
              toggleOption(option.id);
            }}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.turnout}>
          {nonVoterNames.length > 0
            ? t(turnoutKey, { names: formatNames(nonVoterNames) })
            : t('poll.everyoneVoted')}
        </Text>
        {canClose && (
          <CloseButton
            poll={poll}
            isExplained={chat?.roomType === 'friends' && voterIds.size > 0}
          />
        )}
      </View>
      <PlanButtons poll={poll} />
    </SuggestionCard>
  );
}

function CloseButton({ poll, isExplained }: PollProps & { isExplained: boolean }) {
  const { t } = useTranslation('actions');
  const isOnline = useIsOnline();
  const closePoll = useClosePoll(poll);
  const confirmClosing = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('poll.closeTitle'),
      message: t(isExplained ? 'poll.closeMessageWithHost' : 'poll.closeMessage'),
      confirmLabel: t('poll.close'),
    });
    if (isConfirmed) closePoll.mutate();
  };
  return (
    <Button
      label={t('poll.close')}
      variant="secondary"
      size="small"
      disabled={!isOnline}
      loading={closePoll.isPending}
      onPress={confirmClosing}
    />
  );
}

/** One button for each winning option that is a place or a time. */
function PlanButtons({ poll }: PollProps) {
  const { t } = useTranslation('actions');
  const navigation = useAppNavigation();
  return poll.options
    .filter(({ id, startsAt }) => startsAt && poll.winningOptionIds.includes(id))
    .map((option) => (
      <Button
        key={option.id}
        label={t('poll.makePlan', { option: getOptionLabel(option) })}
        onPress={() =>
          navigation.navigate('MakePlan', {
            chatId: poll.chatId,
            placeId: option.placeId ?? undefined,
            startsAt: option.startsAt ?? undefined,
          })
        }
      />
    ));
}

const useStyles = createStyles(({ spacing }) => ({
  options: { gap: 6 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  turnout: { flexGrow: 1, flexShrink: 1, flexBasis: 148, minWidth: 0 },
}));
