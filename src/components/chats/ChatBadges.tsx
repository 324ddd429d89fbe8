import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomType, Visibility } from '../../api/chats';
import { createStyles, roomAppearances, type IconName } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const VISIBILITY_ICONS = {
  private: 'lock-closed-outline',
  public: 'globe-outline',
} as const satisfies Record<Visibility, IconName>;

export interface ChatIdentity {
  name: string;
  roomType: RoomType;
  visibility: Visibility;
}

interface BadgeContent {
  icon: IconName;
  label: string;
  tone: 'neutral' | 'inverse';
}

/** A chat's room type and visibility. On a tint, the colours do not follow the scheme. */
export function ChatBadges({ chat, isOnTint }: { chat: ChatIdentity; isOnTint?: boolean }) {
  const { t } = useTranslation(['chats', 'common']);
  const styles = useStyles();
  const BadgeComponent = isOnTint ? TintBadge : Badge;
  return (
    <View style={styles.badges}>
      <BadgeComponent
        tone="neutral"
        icon={roomAppearances[chat.roomType].icon}
        label={t(`common:roomTypes.${chat.roomType}`)}
      />
      <BadgeComponent
        tone="inverse"
        icon={VISIBILITY_ICONS[chat.visibility]}
        label={t(`visibility.${chat.visibility}`)}
      />
    </View>
  );
}

function TintBadge({ icon, label, tone }: BadgeContent) {
  const styles = useStyles();
  const color = tone === 'inverse' ? 'white' : 'onTint';
  return (
    <View style={[styles.tintBadge, styles[tone]]}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="caption" weight="medium" color={color}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  tintBadge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  neutral: { backgroundColor: colors.white },
  inverse: { backgroundColor: colors.onTint },
}));
