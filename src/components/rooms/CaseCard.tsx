import { useTranslation } from 'react-i18next';

import { MIN_PARTY_COUNT } from '../../api/rooms';
import { useCaseQuery } from '../../hooks/rooms/useCase';
import { createStyles, roomAppearances } from '../../theme';
import { CardPlaceholder } from '../assistant/CardPlaceholder';
import { Card } from '../Card';
import { CardHeading } from '../CardHeading';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { CaseActions } from './CaseActions';
import { CaseSideRow } from './CaseSideRow';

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
      <CardHeading
        leading={<IconTile {...roomAppearances.settle} size={44} />}
        caption={`${t('case.caption')} · ${t(`case.status.${dispute.status}`)}`}
        title={dispute.question || t('case.deletedQuestion')}
        numberOfLines={4}
      />
      {dispute.sides.map((side) => (
        <CaseSideRow key={side.userId} dispute={dispute} side={side} isEditable={isEditable} />
      ))}
      {isEditable && dispute.sides.length < MIN_PARTY_COUNT && (
        <Text variant="caption" color="textMuted">
          {t('case.needsParty')}
        </Text>
      )}
      {isEditable && <CaseActions dispute={dispute} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { gap: spacing.md } }));
