import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_OPTION_COUNT, type TimeSearch } from '../../api/polls';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useTimeSearchMutations, useTimeSearchQuery } from '../../hooks/polls/useTimeSearch';
import { useChatProfiles } from '../../hooks/thread/useMemberName';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles } from '../../theme';
import { formatDate, formatDateTime, formatTime } from '../../utils/dates';
import { SuggestionCard } from '../actionCards/SuggestionCard';
import { SuggestionRow } from '../actionCards/SuggestionRow';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { Button } from '../Button';
import { AvatarGroup } from '../games/AvatarGroup';
import { Text } from '../Text';

interface SearchProps {
  search: TimeSearch;
}

export function TimeSearchCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation('actions');
  const query = useTimeSearchQuery(chatId, cardId);
  const profiles = useChatProfiles(chatId);
  const search = query.data;
  if (!search) {
    return <CardPlaceholder query={query} height={180} errorText={t('timeSearch.unavailable')} />;
  }
  return (
    <SuggestionCard
      icon="time-outline"
      tint="sage"
      title={t('timeSearch.title')}
      subtitle={
        search.isExpired
          ? t('timeSearch.expired')
          : t('timeSearch.participants', { count: search.participantIds.length })
      }
    >
      {!search.isExpired && search.participantIds.length > 0 && (
        <AvatarGroup people={search.participantIds.map((id) => profiles[id])} />
      )}
      {!search.isExpired && <SlotList search={search} />}
      {!search.isExpired && <SearchActions search={search} />}
    </SuggestionCard>
  );
}

function SlotList({ search }: SearchProps) {
  const { t } = useTranslation('actions');
  const navigation = useAppNavigation();
  const total = search.participantIds.length;
  if (search.slots.length === 0) {
    return (
      <Text variant="secondary" color="textMuted">
        {t(total < 2 ? 'timeSearch.needsTwo' : 'timeSearch.noSlots')}
      </Text>
    );
  }
  return search.slots.map(({ startsAt, freeCount }, index) => (
    <SuggestionRow
      key={startsAt}
      title={formatDate(startsAt, { weekday: 'short', month: 'short', day: 'numeric' })}
      subtitle={t(freeCount === total ? 'timeSearch.everyoneFree' : 'timeSearch.freeCount', {
        time: formatTime(startsAt),
        freeCount,
        total,
      })}
      action={{
        label: t('timeSearch.makePlan'),
        'aria-label': t('timeSearch.makePlanLabel', { time: formatDateTime(startsAt) }),
        variant: index === 0 ? 'primary' : 'secondary',
        onPress: () => navigation.navigate('MakePlan', { chatId: search.chatId, startsAt }),
      }}
    />
  ));
}

function SearchActions({ search }: SearchProps) {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { setParticipation, startPoll } = useTimeSearchMutations(search);
  const isParticipating = search.participantIds.includes(user.id);
  return (
    <View style={styles.actions}>
      {search.pollId === null && search.slots.length >= MIN_OPTION_COUNT && (
        <Button
          label={t('timeSearch.vote')}
          variant="secondary"
          size="small"
          disabled={!isOnline}
          loading={startPoll.isPending}
          onPress={() => startPoll.mutate()}
        />
      )}
      {isParticipating || user.freeTimes.length > 0 ? (
        <Button
          label={t(isParticipating ? 'timeSearch.leave' : 'timeSearch.join')}
          variant={isParticipating ? 'secondary' : 'inverse'}
          size="small"
          disabled={!isOnline}
          loading={setParticipation.isPending}
          onPress={() => setParticipation.mutate(!isParticipating)}
        />
      ) : (
        <Button
          label={t('timeSearch.addFreeTimes')}
          variant="inverse"
          size="small"
          onPress={() => navigation.navigate('EditFreeTimes')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
