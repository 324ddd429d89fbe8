import type { ComponentProps } from 'react';

import { createStyles } from '../../../theme';
import { Card } from '../../Card';
import { StandingLine } from './StandingLine';

/** A standing on a card of its own, for a screen's list. */
export function StandingRow(props: ComponentProps<typeof StandingLine>) {
  const styles = useStyles();
  const { rank, score } = props.player;
  return (
    <Card tone={rank === 1 && score > 0 ? 'soft' : 'panel'} style={styles.row}>
      <StandingLine avatarSize={32} {...props} />
    </Card>
  );
}

const useStyles = createStyles(() => ({ row: { paddingVertical: 10 } }));
