import { View } from 'react-native';

import { createStyles, roomAppearances } from '../../theme';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { ChatBadges, type ChatIdentity } from './ChatBadges';

export function ChatHeading({ chat }: { chat: ChatIdentity }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <IconTile {...roomAppearances[chat.roomType]} size={80} />
      <Text role="heading" variant="title" align="center">
        {chat.name}
      </Text>
      <ChatBadges chat={chat} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
}));
