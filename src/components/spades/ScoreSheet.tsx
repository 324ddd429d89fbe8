import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/client';
import { createStyles } from '../../theme';
import { Card } from '../Card';
import { formatScoreChange } from '../games/scoreboard/formatScoreChange';
import { Text } from '../Text';
import { formatScore, MAX_TABLE_FONT_SCALE, type SpadesView } from './table';
import { useSpadesNames } from './useSpadesNames';

type TeamResult = Schemas['SpadesTeamResult'];

const POINT_ROWS = [
  ['contract', 'contractPoints'],
  ['nil', 'nilPoints'],
  ['bags', 'bagPoints'],
  ['bagPenalty', 'bagPenalty'],
] as const;

/** How both teams scored in the hand at `handIndex`. */
function HandScore({ view, handIndex }: { view: SpadesView; handIndex: number }) {
  const { t } = useTranslation('spades');
  const styles = useStyles();
  const { teams } = useSpadesNames(view);
  const results = teams.flatMap(
    ({ teamIndex }) => view.handResults[handIndex]?.teams[teamIndex] ?? [],
  );
  const title = t('sheet.hand', { number: handIndex + 1 });
  const formatBids = ({ bids }: TeamResult) =>
    bids.map((bid) => (bid === 0 ? t('nil') : bid)).join(' + ');

  return (
    <Card role="table" aria-label={title} style={styles.table}>
      <ScoreRow label={title} values={teams.map(({ name }) => name)} emphasis="header" />
      <ScoreRow label={t('sheet.bids')} values={results.map(formatBids)} />
      <ScoreRow
        label={t('sheet.tricks')}
        values={results.map(({ trickCounts }) => trickCounts.join(' + '))}
      />
      <View style={styles.divider} />
      {POINT_ROWS.filter(([, field]) => results.some((result) => result[field] !== 0)).map(
        ([labelKey, field]) => (
          <ScoreRow
            key={field}
            label={t(`sheet.${labelKey}`)}
            values={results.map((result) => formatScoreChange(result[field]))}
          />
        ),
      )}
      <View style={styles.divider} />
      <ScoreRow
        label={t('sheet.points')}
        values={results.map(({ points }) => formatScoreChange(points))}
      />
      <ScoreRow
        label={t('sheet.total')}
        values={results.map(({ score }) => formatScore(score))}
        emphasis="total"
      />
    </Card>
  );
}

/** Every hand so far, the latest first. */
export function ScoreSheet({ view }: { view: SpadesView }) {
  const { t } = useTranslation('spades');
  if (view.handResults.length === 0) return <Text color="textMuted">{t('sheet.empty')}</Text>;
  return [...view.handResults.keys()]
    .reverse()
    .map((handIndex) => <HandScore key={handIndex} view={view} handIndex={handIndex} />);
}

const VALUE_VARIANTS = { none: 'body', header: 'caption', total: 'title' } as const;

interface ScoreRowProps {
  label: string;
  values: string[];
  emphasis?: keyof typeof VALUE_VARIANTS;
}

function ScoreRow({ label, values, emphasis = 'none' }: ScoreRowProps) {
  const styles = useStyles();
  const isPlain = emphasis === 'none';
  return (
    <View role="row" style={styles.row}>
      <Text
        role="rowheader"
        variant={isPlain ? 'secondary' : 'heading'}
        color={isPlain ? 'textMuted' : 'text'}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.cell}
      >
        {label}
      </Text>
      {values.map((value, index) => (
        <Text
          key={index}
          role={emphasis === 'header' ? 'columnheader' : 'cell'}
          variant={VALUE_VARIANTS[emphasis]}
          weight={isPlain ? undefined : 'semibold'}
          align="right"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={styles.cell}
        >
          {value}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
