import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Case } from '../../api/rooms';
import { useCurrentUserId } from '../../hooks/account/useCurrentUser';
import { useCaseQuery } from '../../hooks/rooms/useCase';
import { getProfileName, useChatProfiles } from '../../hooks/thread/useMemberName';
import { createStyles, roomAppearances } from '../../theme';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { CaseActions } from './CaseActions';

export function CaseCard({ chatId, cardId }: { chatId: string; cardId: string }) {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const query = useCaseQuery(chatId, cardId);
  const dispute = query.data;
  if (!dispute) {
    return <CardPlaceholder query={query} height={240} errorText={t('case.unavailable')} />;
  }
  const isEditable = dispute.status === 'collecting' || dispute.status === 'ready';
  return (
    <Card role="group" aria-label={t('case.caption')} style={styles.card}>
      <View style={styles.header}>
        <IconTile {...roomAppearances.settle} size={44} />
        <View style={styles.texts}>
          <Text variant="overline" color="textMuted">
            {t('case.caption')} · {t(`case.status.${dispute.status}`)}
          </Text>
          <Text weight="semibold" numberOfLines={4}>
            {dispute.question || t('case.deletedQuestion')}
          </Text>
        </View>
      </View>
      {dispute.sides.map((side) => (
        <SideRow key={side.userId} chatId={chatId} side={side} isAwaited={isEditable} />
      ))}
      {isEditable && dispute.sides.length < 2 && (
        <Text variant="caption" color="textMuted">
          {t('case.needsParty')}
        </Text>
      )}
      {isEditable && <CaseActions dispute={dispute} />}
    </Card>
  );
}

interface SideRowProps {
  chatId: string;
  side: Case['sides'][number];
  isAwaited: boolean;
}

function SideRow({ chatId, side, isAwaited }: SideRowProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const styles = useStyles();
  const profiles = useChatProfiles(chatId);
  const isOwnSide = side.userId === useCurrentUserId();
  const waitingText = t(isOwnSide ? 'case.waitingForYou' : 'case.waitingForSide');
  return (
    <View style={styles.side}>
      <Avatar person={profiles[side.userId]} size={28} />
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={1}>
          {isOwnSide ? t('common:you') : getProfileName(profiles, side.userId)}
        </Text>
        <Text variant="secondary" weight="light" color={side.statement ? 'text' : 'textMuted'}>
          {side.statement ?? (isAwaited ? waitingText : t('case.noSide'))}
        </Text>
      </View>
      {isAwaited && (
        <Icon
          name={side.statement ? 'checkmark-circle' : 'time-outline'}
          size={20}
          color={side.statement ? 'success' : 'textMuted'}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  side: {
    flexDirection: 'row',
    gap: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
