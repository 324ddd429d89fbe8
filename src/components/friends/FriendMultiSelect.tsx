import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFriendsQuery } from '../../hooks/friends/useFriends';
import { createStyles } from '../../theme';
import { matchesSearch } from '../../utils/matchesSearch';
import { toggleItem } from '../../utils/toggleItem';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { QueryState } from '../QueryState';
import { SkeletonRows } from '../Skeleton';
import { Text } from '../Text';
import { TextField } from '../TextField';

const MIN_FRIEND_COUNT_FOR_SEARCH = 9;

interface FriendMultiSelectProps {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Friends who cannot be picked. Their rows show `unavailableLabel` instead of a checkbox. */
  unavailableIds?: string[];
  unavailableLabel?: string;
}

/** The user's friends as checkbox rows, for a scrolling container without padding. */
export function FriendMultiSelect({
  selectedIds,
  onChange,
  unavailableIds = [],
  unavailableLabel,
}: FriendMultiSelectProps) {
  const { t } = useTranslation('friends');
  const styles = useStyles();
  const query = useFriendsQuery();
  const [searchText, setSearchText] = useState('');
  const isUnavailable = ({ id }: { id: string }) => unavailableIds.includes(id);

  return (
    <QueryState query={query} skeleton={<SkeletonRows rowCount={3} />}>
      {({ friends }) => {
        const matches = friends
          .filter(({ displayName }) => matchesSearch(displayName, searchText))
          .sort((a, b) => Number(isUnavailable(a)) - Number(isUnavailable(b)));
        return (
          <>
            {friends.length >= MIN_FRIEND_COUNT_FOR_SEARCH && (
              <TextField
                variant="search"
                label={t('picker.search')}
                placeholder={t('picker.search')}
                value={searchText}
                onChangeText={setSearchText}
                containerStyle={styles.block}
              />
            )}
            {matches.length === 0 && (
              <Text variant="secondary" color="textMuted" style={styles.block}>
                {t(friends.length === 0 ? 'picker.empty' : 'picker.noMatches')}
              </Text>
            )}
            {matches.map((friend) => (
              <ListRow
                key={friend.id}
                leading={<Avatar person={friend} />}
                title={friend.displayName}
                {...(isUnavailable(friend)
                  ? { value: unavailableLabel }
                  : {
                      checked: selectedIds.includes(friend.id),
                      onPress: () => onChange(toggleItem(selectedIds, friend.id)),
                    })}
              />
            ))}
          </>
        );
      }}
    </QueryState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  block: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
