import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Avatar, type AvatarPerson } from '../Avatar';
import { Text } from '../Text';

interface AvatarGroupProps {
  people: (AvatarPerson | undefined)[];
  size?: number;
  /** The number of avatars to show before a count of the others. */
  maxCount?: number;
}

/** Overlapping avatars. The caller supplies the accessible text. */
export function AvatarGroup({ people, size = 28, maxCount = 5 }: AvatarGroupProps) {
  const styles = useStyles();
  const hiddenCount = people.length - maxCount;
  return (
    <View aria-hidden style={styles.row}>
      {people.slice(0, maxCount).map((person, index) => (
        <View
          key={person?.id ?? index}
          style={[styles.avatar, index > 0 && { marginStart: -size / 4 }]}
        >
          <Avatar person={person} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" weight="medium" style={styles.overflow}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  avatar: { borderWidth: 2, borderColor: colors.canvas, borderRadius: radii.pill },
  overflow: { paddingHorizontal: 6, borderRadius: radii.pill, backgroundColor: colors.canvas },
}));
