import { View } from 'react-native';

import type { Profile } from '../../api/chats';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Text } from '../Text';

export function PersonHeading({ person, note }: { person: Profile; note?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Avatar person={person} size={80} style={styles.avatar} />
      <Text role="heading" variant="title" align="center">
        {person.displayName}
      </Text>
      {note ? (
        <Text aria-live="polite" variant="secondary" color="textMuted" align="center">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  avatar: { marginBottom: spacing.sm },
}));
