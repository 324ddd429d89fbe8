import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { GameViews } from '../../../api/games';
import { useGameSession } from '../../../hooks/games/useGameSession';
import { createStyles, useTheme } from '../../../theme';
import { Avatar } from '../../Avatar';
import { Badge } from '../../Badge';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Text } from '../../Text';
import { AvatarGroup } from '../AvatarGroup';
import { RoundIntro } from '../round/RoundIntro';
import { RoundScreen } from '../round/RoundScreen';
import { Stamp } from '../round/Stamp';
import { WritingScreen } from '../round/WritingScreen';
import { Appear } from '../scoreboard/Appear';
import { StageText } from '../StageText';
import { JudgeBench } from './JudgeBench';

type CourtView = GameViews['court'];

export function CourtPlay({ view }: { view: CourtView }) {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const styles = useStyles();
  const { game, me } = useGameSession();
  const [draft, setDraft] = useState('');
  const mySide = view.sides.find(({ playerId }) => playerId === me?.id);
  const caseTitle = <StageText role="heading" size={23} text={view.case} color="onTint" />;

  if (game.state === 'prompt') return <RoundIntro caption={t('court.intro')} text={view.case} />;
  if (game.state === 'answering' && mySide && me?.isPending) {
    return (
      <WritingScreen
        label={t('court.argument')}
        submitLabel={t('court.rest')}
        maxLength={view.maxLength}
        value={draft}
        onChange={setDraft}
      >
        <JudgeBench>{caseTitle}</JudgeBench>
        <Card tone="soft" style={styles.assignedSide}>
          <Text variant="label" color="accentText" align="center">
            {t('court.yourSide')}
          </Text>
          <StageText size={22} text={mySide.position} />
        </Card>
      </WritingScreen>
    );
  }

  const getStatusText = () => {
    if (view.isDeliberating) return t('court.deliberating');
    if (game.state === 'answering') return t('court.writing');
    return t(me?.isPending ? 'court.juryVote' : 'court.juryOut');
  };
  return (
    <RoundScreen>
      <JudgeBench>
        {view.verdict ? <Verdict view={view} verdict={view.verdict} /> : caseTitle}
      </JudgeBench>
      {!view.verdict && (
        <View style={styles.status}>
          {view.isDeliberating && <ActivityIndicator aria-hidden color={colors.accentText} />}
          <Text
            role="status"
            variant="label"
            color="textMuted"
            align="center"
            style={styles.statusText}
          >
            {getStatusText()}
          </Text>
        </View>
      )}
      <View style={styles.sides}>
        {view.sides.map((side, index) => (
          <Appear key={side.playerId} delayMs={index * 150} style={styles.sideColumn}>
            <LitigantCard view={view} side={side} index={index} />
          </Appear>
        ))}
      </View>
    </RoundScreen>
  );
}

interface VerdictProps {
  view: CourtView;
  verdict: NonNullable<CourtView['verdict']>;
}

function Verdict({ view, verdict }: VerdictProps) {
  const { t } = useTranslation('games');
  const { getName } = useGameSession();
  const winner = view.sides.find((_, index) => index === verdict.winningSide);
  const juryReason = t(winner ? 'court.byJury' : 'court.hungJury');
  const defaultReason = t(winner ? 'court.byDefault' : 'court.noArguments');
  return (
    <>
      <Appear effect="pop" delayMs={300}>
        <StageText
          role="heading"
          size={25}
          color="onTint"
          text={winner ? t('court.wins', { name: getName(winner.playerId) }) : t('court.dismissed')}
        />
      </Appear>
      <Text variant="secondary" color="onTint" align="center">
        {verdict.reasoning ?? (verdict.source === 'jury' ? juryReason : defaultReason)}
      </Text>
    </>
  );
}

interface LitigantCardProps {
  view: CourtView;
  side: CourtView['sides'][number];
  index: number;
}

function LitigantCard({ view, side, index }: LitigantCardProps) {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { game, me, canAct, submitAction, getLabel, getName, getPlayer } = useGameSession();
  const litigant = getPlayer(side.playerId);
  const progressText = t(litigant?.hasActed ? 'court.ready' : 'court.preparing');
  const placeholder = game.state === 'answering' ? progressText : t('court.silent');
  return (
    <Card style={styles.side}>
      <View style={styles.row}>
        <Avatar person={litigant} size={36} />
        <View style={styles.fill}>
          <Text weight="semibold" align="left" numberOfLines={1}>
            {getLabel(side.playerId)}
          </Text>
          <Text variant="caption" color="textMuted">
            {side.position}
          </Text>
        </View>
        {view.verdict?.winningSide === index && (
          <Stamp label={t('court.winner')} color="success" delayMs={700} />
        )}
      </View>
      <Text variant="message" color={side.argument ? 'text' : 'textMuted'}>
        {side.argument ? t('quote', { text: side.argument }) : placeholder}
      </Text>
      {side.summary && (
        <Text variant="caption" color="accentText">
          {t('court.summary', { summary: side.summary })}
        </Text>
      )}
      {side.voterIds.length > 0 && (
        <View style={styles.row}>
          <AvatarGroup people={side.voterIds.map(getPlayer)} size={22} />
          <Text variant="label">{t('court.juryVotes', { count: side.voterIds.length })}</Text>
        </View>
      )}
      {game.state === 'voting' && view.myOptionIndex === index && (
        <Badge label={t('court.yourVote')} icon="lock-closed" tone="inverse" />
      )}
      {game.state === 'voting' && me?.isPending && (
        <Button
          label={t('court.voteFor', { name: getName(side.playerId) })}
          variant="inverse"
          size="small"
          disabled={!canAct}
          onPress={() => submitAction({ optionIndex: index })}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  assignedSide: { borderRadius: radii.lg },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  statusText: { flexShrink: 1 },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two columns fit only in the wide layout.
  sideColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  side: { flexGrow: 1, gap: spacing.sm, borderRadius: radii.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
}));
