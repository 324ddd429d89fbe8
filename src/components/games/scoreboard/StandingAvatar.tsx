import { View } from 'react-native';

import { createStyles } from '../../../theme';
import { Avatar } from '../../Avatar';
import { toAvatarPerson, type ScoredPlayer } from './standings';

/** A player's avatar, or the overlapping avatars of a team. */
export function StandingAvatar({ player, size }: { player: ScoredPlayer; size: number }) {
  const styles = useStyles();
  if (!player.members) return <Avatar person={toAvatarPerson(player)} size={size} />;
  return (
    <View style={styles.team}>
      {player.members.map((member, index) => (
        <Avatar
          key={member.id}
          person={member}
          size={size}
          style={[styles.member, index > 0 && { marginStart: -size / 5 }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  team: { flexDirection: 'row' },
  member: { borderWidth: 2, borderColor: colors.canvas },
}));
