import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Avatar, type AvatarPerson } from '../Avatar';
import { Text } from '../Text';
import { Appear } from './scoreboard/Appear';

const MAX_FACE_COUNT = 5;

interface FaceRowProps {
  people: (AvatarPerson | undefined)[];
  size?: number;
  /** The time before the first face pops in. */
  delayMs?: number;
}

/** Overlapping avatars. The caller supplies the accessible text. */
export function FaceRow({ people, size = 28, delayMs = 0 }: FaceRowProps) {
  const styles = useStyles();
  const hiddenCount = people.length - MAX_FACE_COUNT;
  return (
    <View aria-hidden style={styles.row}>
      {people.slice(0, MAX_FACE_COUNT).map((person, index) => (
        <Appear
          key={person?.id ?? index}
          effect="pop"
          delayMs={delayMs + index * 110}
          style={[styles.face, index > 0 && { marginStart: -size / 4 }]}
        >
          <Avatar person={person} size={size} />
        </Appear>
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
  face: { borderWidth: 2, borderColor: colors.canvas, borderRadius: radii.pill },
  overflow: { paddingHorizontal: 6, borderRadius: radii.pill, backgroundColor: colors.canvas },
}));
