import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomType, Visibility } from '../../api/chats';
import { createStyles, roomAppearances, type IconName } from '../../theme';
import { Badge } from '../Badge';

export const VISIBILITY_ICONS = {
  private: 'lock-closed-outline',
  public: 'globe-outline',
} as const satisfies Record<Visibility, IconName>;

export interface ChatIdentity {
  name: string;
  roomType: RoomType;
  visibility: Visibility;
}

export function ChatBadges({ chat }: { chat: ChatIdentity }) {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      <Badge
        icon={roomAppearances[chat.roomType].icon}
        label={t(`common:roomTypes.${chat.roomType}`)}
      />
      <Badge
        tone="inverse"
        icon={VISIBILITY_ICONS[chat.visibility]}
        label={t(`visibility.${chat.visibility}`)}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
}));
