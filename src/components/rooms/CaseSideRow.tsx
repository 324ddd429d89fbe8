import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Case } from '../../api/rooms';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { getProfileName } from '../../hooks/thread/useMemberName';
import { createStyles } from '../../theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useThreadContext } from '../thread/ThreadContext';

interface CaseSideRowProps {
  dispute: Case;
  side: Case['sides'][number];
  /** Whether the case still accepts sides. */
  isEditable: boolean;
}

export function CaseSideRow({ dispute, side, isEditable }: CaseSideRowProps) {
  const { userId, statement } = side;
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles();
  const { profiles, openReport } = useThreadContext();
  const isOwnSide = userId === useCurrentUserId();
  const name = isOwnSide ? t('common:you') : getProfileName(profiles, userId);
  const waitingText = t(isOwnSide ? 'case.waitingForYou' : 'case.waitingForSide');
  return (
    <View style={styles.side}>
      <Avatar person={profiles[userId]} size={28} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {isEditable && (
            <Icon
              name={statement ? 'checkmark-circle' : 'time-outline'}
              size={16}
              color={statement ? 'success' : 'textMuted'}
            />
          )}
          {statement !== null && !isOwnSide && (
            <IconButton
              icon="flag-outline"
              iconSize={16}
              color="textMuted"
              label={t('case.reportSide', { name })}
              onPress={() => openReport({ chatId: dispute.chatId, caseId: dispute.id, userId })}
              style={styles.reportButton}
            />
          )}
        </View>
        <Text variant="secondary" weight="light" color={statement ? 'text' : 'textMuted'}>
          {statement ?? (isEditable ? waitingText : t('case.noSide'))}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  side: {
    flexDirection: 'row',
    gap: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  // The negative margins keep the 44-point target from enlarging the heading.
  reportButton: { marginStart: 'auto', marginVertical: -spacing.md, marginEnd: -spacing.md },
}));
